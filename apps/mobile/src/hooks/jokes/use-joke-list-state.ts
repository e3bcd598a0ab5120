import type { JokeStatus } from '@setlight/schema';
import { useState } from 'react';

import { useRowLimit, type RowLimitState } from '@/hooks/database/use-row-limit';
import { usePreference } from '@/hooks/settings/use-preference';
import type { JokeSortOrder } from '@/lib/jokes/joke-sort-order';

type JokeListMode = 'browse' | 'reorder' | 'select';

export interface JokeListState extends RowLimitState {
  filter: { searchText: string; status?: JokeStatus; topic?: string };
  sortOrder: JokeSortOrder;
  mode: JokeListMode;
  /** Changes whenever the list must return to its first row. */
  scrollResetKey: string;
  setSearchText: (searchText: string) => void;
  setStatus: (status: JokeStatus | undefined) => void;
  setTopic: (topic: string | undefined) => void;
  clearFilter: () => void;
  changeSortOrder: (sortOrder: JokeSortOrder) => void;
  changeMode: (mode: JokeListMode) => void;
  /** Returns to the first row of the unfiltered list, in the browse mode. */
  resetList: () => void;
}

/** The filter, sort order and mode of the Jokes list. In the reorder mode, the sort order is always manual. */
export function useJokeListState(): JokeListState {
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<JokeStatus>();
  const [topic, setTopic] = useState<string>();
  const [sortOrder, setSortOrder] = usePreference('jokeSortOrder');
  const [mode, setMode] = useState<JokeListMode>('browse');
  const [resetCount, setResetCount] = useState(0);
  const { rowLimit, removeRowLimit } = useRowLimit();

  function clearFilter(): void {
    setSearchText('');
    setStatus(undefined);
    setTopic(undefined);
  }

  function changeSortOrder(newSortOrder: JokeSortOrder): void {
    if (mode === 'reorder' && newSortOrder !== 'manual') setMode('browse');
    setSortOrder(newSortOrder);
  }

  function changeMode(newMode: JokeListMode): void {
    if (newMode === 'reorder') setSortOrder('manual');
    // A drag and Select all must reach every row.
    if (newMode !== 'browse') removeRowLimit();
    setMode(newMode);
  }

  function resetList(): void {
    clearFilter();
    setMode('browse');
    setResetCount((count) => count + 1);
  }

  const filter = { searchText, status, topic };
  return {
    filter,
    sortOrder,
    mode,
    scrollResetKey: JSON.stringify([filter, sortOrder, resetCount]),
    rowLimit,
    removeRowLimit,
    setSearchText,
    setStatus,
    setTopic,
    clearFilter,
    changeSortOrder,
    changeMode,
    resetList,
  };
}
