import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';

import { createPlaybackController, type PlaybackController } from '@/data/playback/playback-controller';
import type { ShowDetail } from '@/data/shows/show-queries';
import { useServices } from '@/hooks/platform/use-services';

/**
 * Returns null if `show` has no recording or its file is missing.
 * Plays from the start time of the joke `playJokeId`, if it has one.
 * Playback pauses, and keeps its position, when the screen loses focus.
 */
export function usePlayback(show: ShowDetail, playJokeId?: string): PlaybackController | null {
  const services = useServices();
  const { audioUri, audioDurationSec, venueName } = show;

  const playback = useMemo(() => {
    if (audioUri === null || services.documentFiles.getSizeBytes(audioUri) === null) return null;
    return createPlaybackController(services, { audioUri, durationSec: audioDurationSec ?? 0, title: venueName });
  }, [services, audioUri, audioDurationSec, venueName]);
  useFocusEffect(useCallback(() => () => playback?.releasePlayer(), [playback]));

  const playJoke = useEffectEvent((jokeId: string) => {
    const startSec = show.performedJokes.find((joke) => joke.jokeId === jokeId)?.startSec ?? null;
    if (startSec !== null) playback?.playFrom(startSec);
  });
  useEffect(() => {
    if (playJokeId) playJoke(playJokeId);
  }, [playJokeId]);

  return playback;
}
