import { MAX_TOPIC_COUNT, type JokeStatus } from '@setlight/schema';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';

import { DeleteJokesDialog } from '@/components/jokes/delete-jokes-dialog';
import { JOKE_STATUS_LABELS } from '@/components/jokes/joke-status';
import { AddTopicSheet } from '@/components/jokes/topics/add-topic-sheet';
import { MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { useAddTopicToJokes, useDeleteJokes, useSetJokesStatus } from '@/hooks/jokes/use-joke-mutations';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { useToaster } from '@/hooks/ui/use-toaster';
import { formatCount } from '@/lib/text';

interface SelectionActions {
  isPending: boolean;
  openStatusMenu: () => void;
  openTopicSheet: () => void;
  confirmDeletion: () => void;
}

function formatTopicResult(topic: string, jokeCount: number, skippedCount: number): string {
  const addedText = `Added “${topic}” to ${formatCount(jokeCount - skippedCount, 'bit')}.`;
  if (skippedCount === 0) return addedText;
  return `${addedText} Skipped ${formatCount(skippedCount, 'bit')} with ${MAX_TOPIC_COUNT} topics already.`;
}

/** `onComplete` is called after a successful write. */
export function useSelectionActions(jokeIds: readonly string[], onComplete: () => void): SelectionActions {
  const openSheet = useOpenSheet();
  const { displayToast } = useToaster();
  const statusMutation = useSetJokesStatus();
  const topicMutation = useAddTopicToJokes();
  const deleteMutation = useDeleteJokes();
  const countLabel = formatCount(jokeIds.length, 'bit');

  function reportSuccess(message: string): void {
    displayToast({ tone: 'success', message });
    onComplete();
  }

  function setStatus(status: JokeStatus): void {
    const message = `Marked ${countLabel} as ${JOKE_STATUS_LABELS[status]}.`;
    statusMutation.mutate({ jokeIds, status }, { onSuccess: () => reportSuccess(message) });
  }

  function addTopic(topic: string): void {
    topicMutation.mutate(
      { jokeIds, topic },
      { onSuccess: ({ skippedCount }) => reportSuccess(formatTopicResult(topic, jokeIds.length, skippedCount)) },
    );
  }

  function deleteJokes(): void {
    deleteMutation.mutate(jokeIds, { onSuccess: () => reportSuccess(`Moved ${countLabel} to Trash.`) });
  }

  function openStatusMenu(): void {
    openSheet(
      <MenuSheet title={`Mark ${countLabel} as`}>
        <MenuItem icon={CircleCheck} label={JOKE_STATUS_LABELS.solid} onPress={() => setStatus('solid')} />
        <MenuItem icon={CircleDashed} label={JOKE_STATUS_LABELS.working} onPress={() => setStatus('working')} />
      </MenuSheet>,
    );
  }

  return {
    isPending: statusMutation.isPending || topicMutation.isPending || deleteMutation.isPending,
    openStatusMenu,
    openTopicSheet: () => openSheet(<AddTopicSheet message={`For ${countLabel}.`} onAdd={addTopic} />),
    confirmDeletion: () => openSheet(<DeleteJokesDialog jokeIds={jokeIds} onConfirm={deleteJokes} />),
  };
}
