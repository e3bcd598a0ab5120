import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactNode } from 'react';

import { TabHeader } from '@/components/navigation/tab-header';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function ShowsScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Shows" />
      <EmptyState icon={MicVocal} title="Log your first show." />
    </Screen>
  );
}
