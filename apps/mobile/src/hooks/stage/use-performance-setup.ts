import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { buildNewShowPlan, findShowPlan } from '@/data/stage/performance-plan';
import { useDatabaseQuery } from '@/hooks/database/use-database-query';
import { usePreference } from '@/hooks/settings/use-preference';
import { buildNewShowInput } from '@/lib/shows/show-input';
import { isUnnamedVenue } from '@/lib/shows/venue';
import type { PerformanceMode, PerformancePlan, PerformanceSetup } from '@/lib/stage/active-performance';

import { useNewShowRequest } from './use-new-show-request';

interface PerformanceSetupState {
  planQuery: UseQueryResult<PerformancePlan | null>;
  /** Null while the plan loads, or if the show does not exist. */
  setup: PerformanceSetup | null;
  /** Applies to this performance only: the set list keeps its target. */
  changeTarget: (targetLengthSec: number | null) => void;
}

/** What a performance would start with: for the show `showId` or, if that is null, for the requested new show. */
export function usePerformanceSetup(mode: PerformanceMode, showId: string | null): PerformanceSetupState {
  const [request] = useNewShowRequest();
  const [allowsBackgroundRecording] = usePreference('isBackgroundRecordingEnabled');
  const [overrides, setOverrides] = useState<Pick<PerformancePlan, 'targetLengthSec'> | null>(null);

  const planQuery = useDatabaseQuery(['performancePlan', showId ?? request?.showInput], (database) =>
    showId === null
      ? buildNewShowPlan(database, request?.showInput ?? buildNewShowInput(null))
      : findShowPlan(database, showId),
  );

  function buildSetup(plan: PerformancePlan): PerformanceSetup {
    const isNamedInEditor = request?.discardEditorValues !== undefined && !isUnnamedVenue(plan.showInput);
    const deletesShowOnDiscard = showId === null && !isNamedInEditor;
    return { ...plan, ...overrides, mode, allowsBackgroundRecording, deletesShowOnDiscard };
  }

  return {
    planQuery,
    setup: planQuery.data ? buildSetup(planQuery.data) : null,
    changeTarget: (targetLengthSec) => setOverrides({ targetLengthSec }),
  };
}
