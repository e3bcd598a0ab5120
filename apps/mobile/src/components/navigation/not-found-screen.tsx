import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';

/** For an unknown link, or a record that no longer exists. */
export function NotFoundScreen({ title = 'There’s nothing here' }: { title?: string }): ReactNode {
  const { goBack } = useScreenNavigation();
  return (
    <Screen>
      <EmptyState icon={SearchX} title={title} message="It may have been deleted.">
        <Button label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}
