import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { StackHeader } from '@/components/navigation/stack-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { useLibraryCounts } from '@/hooks/export/use-library-export';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import type { LibraryCounts } from '@/lib/export/library-text';

import { ExportForm } from './export-form';

export function ExportScreen(): ReactNode {
  const countsQuery = useLibraryCounts();
  const { pushScreen } = useScreenNavigation();

  function renderContent(counts: LibraryCounts): ReactNode {
    if (counts.jokeCount > 0 || counts.setListCount > 0) return <ExportForm counts={counts} />;
    return (
      <EmptyState icon={Mail} title="Nothing to export yet" message="Write a bit first, then send it anywhere.">
        <Button label="Add a joke" onPress={() => pushScreen('/jokes/new')} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <StackHeader title="Export by e-mail" />
      <QueryContent query={countsQuery}>{renderContent}</QueryContent>
    </Screen>
  );
}
