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

/** The default tolerance on iOS is infinite. */
function seekExactly(player: NativePlayer, positionSec: number): Promise<void> {
  return player.seekTo(positionSec, 0, 0);
}

function isAtEnd({ currentTime, duration }: NativePlayer): boolean {
  return duration > 0 && currentTime >= duration - END_TOLERANCE_SEC;
}

/** The session unloads the native player before a recording; the next `play` loads it at the same position. */
export function createSessionPlayer(session: AudioSession, options: PlayerOptions): AudioPlayer {
  const { uri, title, onStatusChange, onError } = options;
  let loaded: { player: NativePlayer; unsubscribe: () => void } | null = null;
  let positionSec = 0;
  let rate = 1;
  let isPlayRequested = false;
  let isReleased = false;

  function loadPlayer(): NativePlayer {
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true });
    const subscription = player.addListener('playbackStatusUpdate', ({ error, playing, currentTime }) => {
      if (error) return onError(new Error(`Playback of ${uri} failed: ${error}`));
      positionSec = currentTime;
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

  async function startPlayback(): Promise<void> {
    if (!(await session.requestPlayback()) || !isPlayRequested) return;
    const wasUnloaded = loaded === null;
    const player = loaded?.player ?? loadPlayer();
    if (wasUnloaded) await seekExactly(player, positionSec);
    if (isPlayRequested && isAtEnd(player)) await seekExactly(player, 0);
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
    seekTo: (newPositionSec) => {
      if (isReleased) return;
      positionSec = newPositionSec;
      if (loaded) seekExactly(loaded.player, positionSec).catch(onError);
      else onStatusChange({ isPlaying: false, positionSec });
    },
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
