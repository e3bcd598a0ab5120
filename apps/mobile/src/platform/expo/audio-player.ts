import { createAudioPlayer, type AudioLockScreenOptions, type AudioPlayer as NativePlayer } from 'expo-audio';

import type { AudioPlayer, PlayerOptions } from '../audio';
import type { AudioSession } from './audio-session';

const STATUS_INTERVAL_MS = 200;
const END_TOLERANCE_SEC = 0.1;

const LOCK_SCREEN_OPTIONS: AudioLockScreenOptions = {
  showSeekBackward: true,
  showSeekForward: true,
  seekBackwardIntervalSeconds: 15,
  seekForwardIntervalSeconds: 15,
};

/** The session unloads the native player before a recording; the next `play` loads it at the same position. */
export function createSessionPlayer(session: AudioSession, options: PlayerOptions): AudioPlayer {
  const { uri, title, onStatusChange, onError } = options;
  let loaded: { player: NativePlayer; unsubscribe: () => void } | null = null;
  let positionSec = 0;
  let durationSec = Infinity;
  let pendingSeek: Promise<void> | null = null;
  let rate = 1;
  let isPlayRequested = false;
  let isReleased = false;

  function loadPlayer(): NativePlayer {
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true });
    const subscription = player.addListener('playbackStatusUpdate', ({ error, playing, currentTime, duration }) => {
      if (error) return onError(new Error(`Playback of ${uri} failed: ${error}`));
      if (duration > 0) durationSec = duration;
      // Until a seek completes, the native player reports the previous position.
      if (!pendingSeek) positionSec = currentTime;
      onStatusChange({ isPlaying: playing, positionSec });
    });
    const unregisterPlayer = session.registerPlayer(() => {
      unloadPlayer();
      onStatusChange({ isPlaying: false, positionSec });
    });
    const unsubscribe = (): void => {
      subscription.remove();
      unregisterPlayer();
    };
    loaded = { player, unsubscribe };
    return player;
  }

  function unloadPlayer(): void {
    isPlayRequested = false;
    loaded?.unsubscribe();
    loaded?.player.pause();
    loaded?.player.release();
    loaded = null;
  }

  function seekTo(newPositionSec: number): void {
    if (isReleased) return;
    positionSec = newPositionSec;
    if (!loaded) return onStatusChange({ isPlaying: false, positionSec });

    // The default tolerance on iOS is infinite. After a failed seek, the next status reports the true position.
    const seek = loaded.player.seekTo(positionSec, 0, 0).catch(console.warn);
    pendingSeek = seek;
    void seek.then(() => {
      if (pendingSeek === seek) pendingSeek = null;
    });
  }

  async function startPlayback(): Promise<void> {
    if (!(await session.requestPlayback()) || !isPlayRequested) return;
    const wasUnloaded = loaded === null;
    const player = loaded?.player ?? loadPlayer();
    if (positionSec >= durationSec - END_TOLERANCE_SEC) seekTo(0);
    else if (wasUnloaded) seekTo(positionSec);
    await pendingSeek;
    if (!isPlayRequested) return;

    player.setPlaybackRate(rate);
    player.setActiveForLockScreen(true, { title, artist: 'Setlight' }, LOCK_SCREEN_OPTIONS);
    player.play();
  }

  loadPlayer();

  return {
    play: () => {
      if (isReleased) return;
      isPlayRequested = true;
      startPlayback().catch(onError);
    },
    pause: () => {
      isPlayRequested = false;
      loaded?.player.pause();
    },
    seekTo,
    setRate: (newRate) => {
      rate = newRate;
      loaded?.player.setPlaybackRate(rate);
    },
    release: () => {
      isReleased = true;
      unloadPlayer();
    },
  };
}
