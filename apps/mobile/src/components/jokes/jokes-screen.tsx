import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import { TabHeader } from '@/components/navigation/tab-header';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function JokesScreen(): ReactNode {
  return (
    <Screen>
      <TabHeader title="Jokes" />
      <EmptyState icon={NotebookPen} title={'No bits yet.\nAdd your first joke.'} />
    </Screen>
  );
}
