import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { JokeFilter } from '@/data/jokes/joke-filter';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { formatDuration } from '@/lib/duration';

import { PaneMessage } from './pane-message';

interface NoAvailableJokesProps {
  filter: JokeFilter;
  isSetEmpty: boolean;
  onClearFilter: () => void;
}

export function NoAvailableJokes({ filter, isSetEmpty, onClearFilter }: NoAvailableJokesProps): ReactNode {
  const { searchText, status, topic, maxDurationSec } = filter;
  const { pushScreen } = useScreenNavigation();
  const clearButton = <Button label="Show all bits" variant="secondary" isCompact onPress={onClearFilter} />;

  if (searchText || status || topic) {
    return (
      <PaneMessage title="No bits match" message="Bits already in this set are hidden.">
        {clearButton}
      </PaneMessage>
    );
  }
  if (maxDurationSec !== undefined) {
    const title = maxDurationSec === 0 ? 'No time left' : `Nothing fits in ${formatDuration(maxDurationSec)}`;
    return (
      <PaneMessage title={title} message="Cut a bit to make more room.">
        {clearButton}
      </PaneMessage>
    );
  }
  return (
    <PaneMessage title={isSetEmpty ? 'No bits yet' : 'Every bit is in this set'} message="New jokes show up here.">
      <Button label="Write a joke" variant="secondary" isCompact onPress={() => pushScreen('/jokes/new')} />
    </PaneMessage>
  );
}
