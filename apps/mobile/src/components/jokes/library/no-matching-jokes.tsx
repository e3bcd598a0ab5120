import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

export function NoMatchingJokes({ onClearFilter }: { onClearFilter: () => void }): ReactNode {
  return (
    <EmptyState icon={SearchX} title="No bits match" message="Try another word or another filter.">
      <Button label="Show all bits" variant="secondary" onPress={onClearFilter} />
    </EmptyState>
  );
}
