import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';

import { TabHeader } from '@/components/navigation/tab-header';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function SetListsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Set Lists" />
      <EmptyState icon={ListOrdered} title="Build your first set list." />
    </Screen>
  );
}
