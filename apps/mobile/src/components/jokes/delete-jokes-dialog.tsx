import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useJokeSetListCount } from '@/hooks/jokes/use-joke-queries';
import { formatCount } from '@/lib/text';

function describeDeletion(jokeCount: number, setListCount: number): string {
  const [subject, pronoun] = jokeCount === 1 ? ['It goes', 'it'] : ['They go', 'them'];
  if (setListCount === 0) return `${subject} to Trash. You can put ${pronoun} back from Settings.`;

  const removalText = `${subject} to Trash and will be taken out of ${formatCount(setListCount, 'set list')}.`;
  return `${removalText} Putting ${pronoun} back from Settings won’t return ${pronoun} to any set.`;
}

interface DeleteJokesDialogProps {
  jokeIds: readonly string[];
  onConfirm: () => void;
}

export function DeleteJokesDialog({ jokeIds, onConfirm }: DeleteJokesDialogProps): ReactNode {
  const { data: setListCount = 0 } = useJokeSetListCount(jokeIds);
  return (
    <ConfirmDialog
      title={jokeIds.length === 1 ? 'Delete this bit?' : `Delete ${formatCount(jokeIds.length, 'bit')}?`}
      message={describeDeletion(jokeIds.length, setListCount)}
      confirmLabel="Delete"
      isDestructive
      onConfirm={onConfirm}
    />
  );
}
