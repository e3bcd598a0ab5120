import MicVocal from 'lucide-react-native/icons/mic-vocal';
import type { ReactNode } from 'react';

import { StackHeader } from '@/components/navigation/stack-header';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { VirtualList } from '@/components/ui/virtual-list';
import type { JokeHistoryEntry } from '@/data/jokes/joke-history-queries';
import { useJoke, useJokeHistory } from '@/hooks/jokes/use-joke-queries';

import { JokeHistoryRow } from './joke-history-row';
import { RatingTotals } from './rating-totals';

const ESTIMATED_ROW_HEIGHT = 70;

export function JokeHistoryScreen({ jokeId }: { jokeId: string }): ReactNode {
  const { data: joke } = useJoke(jokeId);
  const historyQuery = useJokeHistory(jokeId);

  function renderEntries(entries: JokeHistoryEntry[]): ReactNode {
    if (entries.length === 0) {
      return <EmptyState icon={MicVocal} title="No shows yet" message="Shows with this bit appear here." />;
    }
    return (
      <VirtualList
        data={entries}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        ListHeaderComponent={<RatingTotals results={entries} />}
        renderItem={({ item }) => <JokeHistoryRow jokeId={jokeId} entry={item} />}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={joke?.title} />
      <QueryContent query={historyQuery}>{renderEntries}</QueryContent>
    </Screen>
  );
}
