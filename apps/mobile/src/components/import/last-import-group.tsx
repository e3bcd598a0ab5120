import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListGroup } from '@/components/ui/list-group';
import { ButtonRow } from '@/components/ui/list-group-row';
import { useLastImport, useUndoImport } from '@/hooks/import/use-import-mutations';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { formatDateTime } from '@/lib/dates';
import { formatCount } from '@/lib/text';

export function LastImportGroup(): ReactNode {
  const lastImport = useLastImport().data;
  const undoMutation = useUndoImport();
  const openSheet = useOpenSheet();

  if (!lastImport || lastImport.removableCount === 0) return null;
  const countLabel = formatCount(lastImport.removableCount, 'bit');

  function confirmUndo(): void {
    openSheet(
      <ConfirmDialog
        title="Undo the last import?"
        message={`This removes ${countLabel} for good. Any that you’ve edited, put in a set list or performed will stay.`}
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => undoMutation.mutate()}
      />,
    );
  }

  return (
    <ListGroup>
      <ButtonRow
        icon={Undo2}
        label="Undo the last import"
        description={`${countLabel} · ${formatDateTime(lastImport.importedAt)}`}
        isBusy={undoMutation.isPending}
        onPress={confirmUndo}
      />
    </ListGroup>
  );
}
