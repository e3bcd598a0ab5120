import type { SetList } from '@setlight/schema';

import type { SetListItemSummary } from '@/data/set-lists/set-list-queries';
import type { VenueHistory } from '@/data/venues/venue-history';

import type { AvailableJokesFilter } from './available-filter-sheet';

/** The editor holds this state, so that it outlives a change of pane or layout. */
export interface EditorPaneProps {
  setList: SetList;
  items: SetListItemSummary[];
  venueHistory: VenueHistory;
  filter: AvailableJokesFilter;
  onFilterChange: (filter: AvailableJokesFilter) => void;
}
