import { showInputSchema, type ShowInput } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import { findSetList, listSetListItems } from '@/data/set-lists/set-list-queries';
import { isSetListSyncDisabled } from '@/data/shows/performed-joke-sync';
import { findShowDetail, isShowPerformed } from '@/data/shows/show-queries';
import { UNNAMED_VENUE_NAME } from '@/lib/shows/venue';
import type { PerformancePlan } from '@/lib/stage/active-performance';

type PlannedJokes = PerformancePlan['jokes'];

function pickJokeFields(jokes: PlannedJokes): PlannedJokes {
  return jokes.map(({ jokeId, title }) => ({ jokeId, title }));
}

function findSetListPlan(
  database: Database,
  setListId: string | null,
): Pick<PerformancePlan, 'jokes' | 'targetLengthSec'> | null {
  const setList = setListId === null ? null : findSetList(database, setListId);
  if (!setList) return null;
  return { jokes: pickJokeFields(listSetListItems(database, setList.id)), targetLengthSec: setList.targetLengthSec };
}

export function buildNewShowPlan(database: Database, showInput: ShowInput): PerformancePlan {
  const setListPlan = findSetListPlan(database, showInput.setListId);
  return {
    showId: null,
    showInput: { ...showInput, venueName: showInput.venueName.trim() || UNNAMED_VENUE_NAME },
    previousDurationSec: null,
    jokes: setListPlan?.jokes ?? [],
    targetLengthSec: setListPlan?.targetLengthSec ?? null,
  };
}

/** Returns null unless the show is live. Its jokes are those that it will have once the performance starts. */
export function findShowPlan(database: Database, showId: string): PerformancePlan | null {
  const show = findShowDetail(database, showId);
  if (!show) return null;

  const setListPlan = findSetListPlan(database, show.setListId);
  const followsSetList = !isShowPerformed(database, showId) && !isSetListSyncDisabled(database, showId);
  return {
    showId,
    showInput: showInputSchema.parse(show),
    previousDurationSec: show.durationSec,
    jokes: setListPlan && followsSetList ? setListPlan.jokes : pickJokeFields(show.performedJokes),
    targetLengthSec: setListPlan?.targetLengthSec ?? null,
  };
}
