import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { useDeleteJoke } from '@/hooks/jokes/use-joke-mutations';
import { useJokeSetListCount } from '@/hooks/jokes/use-joke-queries';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { formatCount } from '@/lib/text';

function getWarningMessage(setListCount: number): string {
  if (setListCount === 0) return 'It isn’t in any set list. Its notes are deleted with it.';
  return `It will be taken out of ${formatCount(setListCount, 'set list')}. Its notes are deleted with it.`;
}

export function DeleteJokeButton({ jokeId, onDeleted }: { jokeId: string; onDeleted: () => void }): ReactNode {
  const openSheet = useOpenSheet();
  const deleteMutation = useDeleteJoke();
  const { data: setListCount } = useJokeSetListCount(jokeId);

  function confirmDeletion(): void {
    if (setListCount === undefined) return;
    openSheet(
      <ConfirmDialog
        title="Delete this bit?"
        message={getWarningMessage(setListCount)}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deleteMutation.mutate(jokeId, { onSuccess: onDeleted })}
      />,
    );
  }

  return <IconButton icon={Trash} label="Delete joke" onPress={confirmDeletion} />;
}
