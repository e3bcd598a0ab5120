import { useValue } from '@legendapp/state/react';
import type { PerformedJoke } from '@setlight/schema';

import type { PlaybackController, PlaybackStatus } from '@/data/playback/playback-controller';
import { findJokeIdAtPosition } from '@/lib/playback/playback';

export function usePlaybackStatus({ state$ }: PlaybackController): PlaybackStatus {
  return useValue(state$.status);
}

export function usePlaybackRate({ state$ }: PlaybackController): number {
  return useValue(state$.rate);
}

/** Changes several times a second while playing. */
export function usePlaybackPositionSec({ state$ }: PlaybackController): number {
  return useValue(state$.positionSec);
}

/** Changes only when the position crosses a start time. Null until playback has started. */
export function usePlayingJokeId(playback: PlaybackController | null, performedJokes: PerformedJoke[]): string | null {
  return useValue(() => {
    if (!playback) return null;
    const { status, positionSec } = playback.state$.get();
    return status === 'playing' || positionSec > 0 ? findJokeIdAtPosition(performedJokes, positionSec) : null;
  });
}
