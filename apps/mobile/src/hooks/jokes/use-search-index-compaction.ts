import { compactSearchIndex } from '@/data/jokes/search-index';
import { useDatabase } from '@/hooks/database/use-database';

/** Returns the function that compacts the search index if that is due. It blocks the thread, and does not throw. */
export function useSearchIndexCompaction(): () => void {
  const database = useDatabase();
  return () => {
    try {
      compactSearchIndex(database);
    } catch (error) {
      // The index is still complete, and the next write reports a full disk.
      console.warn('Search index compaction failed', error);
    }
  };
}
