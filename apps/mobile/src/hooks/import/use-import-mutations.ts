import type { JokeInput } from '@setlight/schema';
import type { UseQueryResult } from '@tanstack/react-query';

import { findLastImport, importJokes, undoLastImport, type ImportSummary } from '@/data/import/import-repository';
import { useDatabase } from '@/hooks/database/use-database';
import type { DatabaseMutation } from '@/hooks/database/use-database-mutation';
import { useDatabaseQuery } from '@/hooks/database/use-database-query';
import { useBlockingMutation } from '@/hooks/ui/use-blocking-mutation';
import { useToaster } from '@/hooks/ui/use-toaster';
import { formatCount, formatInteger } from '@/lib/text';

const ERROR_MESSAGE = 'Couldn’t save that, so nothing changed. Check that this device has free space.';

function describeUndo({ removableCount, retainedCount }: ImportSummary): string {
  const message = `Removed ${formatCount(removableCount, 'bit')}.`;
  return retainedCount === 0 ? message : `${message} Kept ${formatInteger(retainedCount)} that you’ve edited or used.`;
}

export function useLastImport(): UseQueryResult<ImportSummary | null> {
  return useDatabaseQuery(['lastImport'], findLastImport);
}

export function useUndoImport(): DatabaseMutation<void, ImportSummary | null> {
  const database = useDatabase();
  const { displayToast } = useToaster();
  return useBlockingMutation({
    run: () => undoLastImport(database),
    errorMessage: ERROR_MESSAGE,
    onSuccess: (summary) => {
      if (summary) displayToast({ message: describeUndo(summary) });
    },
  });
}

export function useImportJokes(onImported: () => void): DatabaseMutation<JokeInput[], number> {
  const database = useDatabase();
  const { displayToast } = useToaster();
  const undoMutation = useUndoImport();
  return useBlockingMutation({
    run: (inputs: JokeInput[]) => importJokes(database, inputs),
    errorMessage: ERROR_MESSAGE,
    onSuccess: (jokeCount) => {
      const action = { label: 'Undo', onPress: (): void => undoMutation.mutate() };
      displayToast({ tone: 'success', message: `Imported ${formatCount(jokeCount, 'bit')}.`, action });
      onImported();
    },
  });
}
