import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useJokeSetListCount } from '@/hooks/jokes/use-joke-queries';
import { formatCount } from '@/lib/text';

function getMessage(jokeCount: number, setListCount: number): string {
  const setListWarning = setListCount > 0 ? ` and will be taken out of ${formatCount(setListCount, 'set list')}` : '';
  if (jokeCount === 1) return `It goes to Trash${setListWarning}. You can put the bit back from Settings.`;
  return `They go to Trash${setListWarning}. You can put the bits back from Settings.`;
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
      message={getMessage(jokeIds.length, setListCount)}
      confirmLabel="Delete"
      isDestructive
      onConfirm={onConfirm}
    />
  );
}
