import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useDeleteJoke } from '@/hooks/jokes/use-joke-mutations';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { useToaster } from '@/hooks/ui/use-toaster';

import { DeleteJokesDialog } from './delete-jokes-dialog';

export function DeleteJokeButton({ jokeId, onDeleted }: { jokeId: string; onDeleted: () => void }): ReactNode {
  const openSheet = useOpenSheet();
  const { displayToast } = useToaster();
  const { mutate: deleteJoke } = useDeleteJoke();

  function handleDeleted(): void {
    onDeleted();
    displayToast({ tone: 'success', message: 'Moved the bit to Trash.' });
  }

  function confirmDeletion(): void {
    openSheet(
      <DeleteJokesDialog jokeIds={[jokeId]} onConfirm={() => deleteJoke(jokeId, { onSuccess: handleDeleted })} />,
    );
  }

  return <IconButton icon={Trash} label="Delete joke" onPress={confirmDeletion} />;
}
