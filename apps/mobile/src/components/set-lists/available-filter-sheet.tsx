import { useState, type ReactNode } from 'react';

import { JokeStatusFilter } from '@/components/jokes/joke-status-filter';
import { TopicFilter } from '@/components/jokes/topics/topic-filter';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import type { JokeFilter } from '@/data/jokes/joke-filter';
import { useCloseSheet } from '@/hooks/ui/use-sheet';
import { formatDuration } from '@/lib/duration';

export interface AvailableJokesFilter extends Pick<JokeFilter, 'status' | 'topic'> {
  /** Has no effect while the set list has no target. */
  isLimitedToRemainingTime?: boolean;
}

export function formatDurationLimit(maxDurationSec: number): string {
  return `Fits in ${formatDuration(maxDurationSec)}`;
}

interface AvailableFilterSheetProps {
  initialFilter: AvailableJokesFilter;
  /** Null if the set list has no target. */
  remainingSec: number | null;
  onChange: (filter: AvailableJokesFilter) => void;
}

export function AvailableFilterSheet({ initialFilter, remainingSec, onChange }: AvailableFilterSheetProps): ReactNode {
  const closeSheet = useCloseSheet();
  const [filter, setFilter] = useState(initialFilter);

  function updateFilter(changes: AvailableJokesFilter): void {
    const newFilter = { ...filter, ...changes };
    setFilter(newFilter);
    onChange(newFilter);
  }

  return (
    <Sheet title="Filter bits" footer={<Button label="Done" onPress={closeSheet} />}>
      <FormField label="Status">
        <JokeStatusFilter status={filter.status} onChange={(status) => updateFilter({ status })} />
      </FormField>
      {remainingSec !== null && (
        <FormField label="Time left in this set">
          <SegmentedControl
            label="Filter by time left"
            options={[
              { value: 'unlimited', label: 'Any length' },
              { value: 'limited', label: formatDurationLimit(remainingSec) },
            ]}
            value={filter.isLimitedToRemainingTime ? 'limited' : 'unlimited'}
            onChange={(value) => updateFilter({ isLimitedToRemainingTime: value === 'limited' })}
          />
        </FormField>
      )}
      <TopicFilter topic={filter.topic} onChange={(topic) => updateFilter({ topic })} />
    </Sheet>
  );
}
