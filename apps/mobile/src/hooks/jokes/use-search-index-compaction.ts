import { compactSearchIndex } from '@/data/jokes/search-index';
import { useDatabase } from '@/hooks/database/use-database';
import { useAppStateChange } from '@/hooks/platform/use-app-state-change';
import { useUserActivity } from '@/hooks/ui/use-user-activity';

/** Compaction blocks the thread, so it runs when the app enters the background with no editor or stage open. */
export function useSearchIndexCompaction(): void {
  const database = useDatabase();
  const activity = useUserActivity();

  useAppStateChange((status) => {
    if (status !== 'background' || activity !== 'idle') return;
    try {
      compactSearchIndex(database);
    } catch (error) {
      // The index is still complete, so a full disk must not crash the app.
      console.warn('Search index compaction failed', error);
    }
  });
}
