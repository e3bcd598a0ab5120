import type { JokeStatus } from '@setlight/schema';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import type { JokeCounts } from '@/data/jokes/joke-queries';
import { formatInteger } from '@/lib/text';

import { JOKE_STATUS_OPTIONS } from './joke-status';

const FILTER_OPTIONS = [{ value: 'all', label: 'All' }, ...JOKE_STATUS_OPTIONS] as const;

interface JokeStatusFilterProps {
  /** Undefined selects All. */
  status: JokeStatus | undefined;
  onChange: (status: JokeStatus | undefined) => void;
  counts?: JokeCounts;
  style?: StyleProp<ViewStyle>;
}

export function JokeStatusFilter({ status, onChange, counts, style }: JokeStatusFilterProps): ReactNode {
  const options = FILTER_OPTIONS.map(({ value, label }) => ({
    value,
    label: counts ? `${label} ${formatInteger(counts[value])}` : label,
  }));
  return (
    <SegmentedControl
      label="Filter by status"
      options={options}
      value={status ?? 'all'}
      onChange={(value) => onChange(value === 'all' ? undefined : value)}
      style={style}
    />
  );
}
