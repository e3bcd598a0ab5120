import type { ShowInput } from '@setlight/schema';
import { useState } from 'react';

import { showAdapter } from '@/data/shows/show-adapter';
import { findShow } from '@/data/shows/show-queries';
import { useDatabase } from '@/hooks/database/use-database';
import { useDraftForm, type DraftForm, type LeaveBlockedHandler } from '@/hooks/drafts/use-draft-form';
import { buildNewShowInput } from '@/lib/shows/show-input';

export interface ShowFormOptions {
  /** Null for a new show. */
  showId: string | null;
  /** The show whose venue and set list a new show starts with. */
  sourceShowId?: string;
}

export function useShowForm(
  { showId, sourceShowId }: ShowFormOptions,
  onLeaveBlocked: LeaveBlockedHandler,
): DraftForm<ShowInput> {
  const database = useDatabase();
  const [emptyValues] = useState(() => buildNewShowInput(sourceShowId ? findShow(database, sourceShowId) : null));
  return useDraftForm({ adapter: showAdapter, recordId: showId, emptyValues, onLeaveBlocked });
}
