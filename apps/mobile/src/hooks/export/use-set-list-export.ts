import { readExportedSetList } from '@/data/export/export-queries';
import { useDatabase } from '@/hooks/database/use-database';
import { useServices } from '@/hooks/platform/use-services';
import { useBlockingMutation } from '@/hooks/ui/use-blocking-mutation';
import { formatSetListHtml } from '@/lib/export/set-list-html';
import { formatSetListText } from '@/lib/export/set-list-text';

export function useSetListExport(setListId: string): { shareSetList: () => void; printSetList: () => void } {
  const database = useDatabase();
  const { shareSheet, printer } = useServices();

  const shareMutation = useBlockingMutation({
    run: () => shareSheet.shareText(formatSetListText(readExportedSetList(database, setListId))),
    errorMessage: 'Couldn’t share this set list. Try again.',
  });
  const printMutation = useBlockingMutation({
    run: () => printer.printHtml(formatSetListHtml(readExportedSetList(database, setListId))),
    errorMessage: 'Couldn’t print. Check the printer and try again.',
  });

  return { shareSetList: () => shareMutation.mutate(), printSetList: () => printMutation.mutate() };
}
