import { router } from 'expo-router';
import { useRef } from 'react';

import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';

import { useNewShowRequest } from './use-new-show-request';

interface StageNavigation {
  /** Discards the unsaved values of the editor that opened the stage, if any. Call it once the show is stored. */
  releaseEditor: () => void;
  /** Leaves for the show `showId`, or for the previous screen if that is null. */
  leaveStage: (showId: string | null) => void;
}

export function useStageNavigation(routeShowId: string | null): StageNavigation {
  const { replaceScreen, goBack } = useScreenNavigation();
  const [request] = useNewShowRequest();
  const isEditorReleasedRef = useRef(false);

  function releaseEditor(): void {
    if (routeShowId !== null || !request?.discardEditorValues) return;
    request.discardEditorValues();
    isEditorReleasedRef.current = true;
  }

  function leaveStageAndEditor(showId: string | null): void {
    router.dismiss(2);
    if (showId !== null) router.push(`/shows/${showId}`);
  }

  function leaveStage(showId: string | null): void {
    if (isEditorReleasedRef.current) leaveStageAndEditor(showId);
    else if (showId === null || showId === routeShowId) goBack();
    else replaceScreen(`/shows/${showId}`);
  }

  return { releaseEditor, leaveStage };
}
