import type { ReactNode } from 'react';

import { useSearchIndexCompaction } from '@/hooks/jokes/use-search-index-compaction';

/** Renders nothing. It is a component so that its subscriptions re-render nothing else. */
export function SearchIndexMaintenance(): ReactNode {
  useSearchIndexCompaction();
  return null;
}
