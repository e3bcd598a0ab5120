import { useEffect, useEffectEvent } from 'react';

import { listDrafts, type Draft } from '@/data/drafts/draft-repository';
import { useDatabase } from '@/hooks/database/use-database';

/** Calls `onLoad` once, with the drafts that earlier runs of the app left. */
export function useDraftsAtLaunch(onLoad: (drafts: Draft[]) => void): void {
  const database = useDatabase();
  const handleLoad = useEffectEvent(onLoad);
  useEffect(() => {
    handleLoad(listDrafts(database));
  }, [database]);
}
