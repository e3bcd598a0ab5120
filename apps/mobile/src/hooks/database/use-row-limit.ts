import { useState } from 'react';

import { INITIAL_ROW_LIMIT, NO_ROW_LIMIT } from '@/lib/row-limit';

export interface RowLimitState {
  rowLimit: number;
  removeRowLimit: () => void;
}

/** The limit of a long list's query. Once removed it stays so, which keeps the list's scroll offset valid. */
export function useRowLimit(): RowLimitState {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  return { rowLimit, removeRowLimit: () => setRowLimit(NO_ROW_LIMIT) };
}
