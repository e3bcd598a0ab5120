import { observable, type Observable } from '@legendapp/state';
import clamp from 'lodash/clamp';

import { NORMAL_PLAYBACK_RATE } from '@/lib/playback/playback';
import type { AudioPlayer, PlayerStatus } from '@/platform/audio';
import type { PlatformServices } from '@/platform/services';

export type PlaybackStatus = 'paused' | 'playing' | 'failed';

interface PlaybackState {
  status: PlaybackStatus;
  positionSec: number;
  rate: number;
}

interface PlaybackSource {
  /** Relative to the document directory. */
  audioUri: string;
  durationSec: number;
  title: string;
}

export interface PlaybackController {
  state$: Observable<PlaybackState>;
  durationSec: number;
  play: () => void;
  playFrom: (positionSec: number) => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
  seekBy: (offsetSec: number) => void;
  setRate: (rate: number) => void;
  /** Keeps the position and the rate, from which the next `play` continues. */
  releasePlayer: () => void;
}

/** Holds a native player only between `play` and `releasePlayer`. */
export function createPlaybackController(
  { documentFiles, createAudioPlayer }: Pick<PlatformServices, 'documentFiles' | 'createAudioPlayer'>,
  { audioUri, durationSec, title }: PlaybackSource,
): PlaybackController {
  const state$ = observable<PlaybackState>({
    status: 'paused',
    positionSec: 0,
    rate: NORMAL_PLAYBACK_RATE,
  });
  let player: AudioPlayer | null = null;
  let isLoading = false;

  function handleStatusChange({ isPlaying, positionSec }: PlayerStatus): void {
    // A new player reports position 0 until its first seek completes.
    if (isLoading && !isPlaying) return;
    isLoading = false;
    state$.assign({ status: isPlaying ? 'playing' : 'paused', positionSec: clamp(positionSec, 0, durationSec) });
  }

  function handleError(error: Error): void {
    console.warn('Playback failed', error);
    releasePlayer();
    state$.status.set('failed');
  }

  function loadPlayer(): AudioPlayer {
    isLoading = true;
    const uri = documentFiles.getUri(audioUri);
    const newPlayer = createAudioPlayer({ uri, title, onStatusChange: handleStatusChange, onError: handleError });
    newPlayer.setRate(state$.rate.peek());
    newPlayer.seekTo(state$.positionSec.peek());
    return newPlayer;
  }

  function releasePlayer(): void {
    player?.release();
    player = null;
    if (state$.status.peek() === 'playing') state$.status.set('paused');
  }

  function play(): void {
    player ??= loadPlayer();
    player.play();
  }

  function seekTo(positionSec: number): void {
    state$.positionSec.set(clamp(positionSec, 0, durationSec));
    player?.seekTo(state$.positionSec.peek());
  }

  return {
    state$,
    durationSec,
    play,
    playFrom: (positionSec) => {
      seekTo(positionSec);
      play();
    },
    pause: () => player?.pause(),
    seekTo,
    seekBy: (offsetSec) => seekTo(state$.positionSec.peek() + offsetSec),
    setRate: (rate) => {
      state$.rate.set(rate);
      player?.setRate(rate);
    },
    releasePlayer,
  };
}
