import type { AudioPlayer, PlayerOptions, PlayerStatus } from '@/platform/audio';

import type { MemoryFileStore } from './memory-file-store';

export interface FakeAudioPlayer extends AudioPlayer, PlayerStatus {
  options: PlayerOptions;
  rate: number;
  isReleased: boolean;
  /** Reports a change that no command caused, such as progress, the end of the file or a lock-screen control. */
  emitStatus: (status: Partial<PlayerStatus>) => void;
}

export function createFakeAudioPlayer(files: MemoryFileStore, options: PlayerOptions): FakeAudioPlayer {
  const player: FakeAudioPlayer = {
    options,
    isPlaying: false,
    positionSec: 0,
    rate: 1,
    isReleased: false,
    emitStatus: (status) => {
      if (player.isReleased) return;
      Object.assign(player, status);
      options.onStatusChange({ isPlaying: player.isPlaying, positionSec: player.positionSec });
    },
    play: () => player.emitStatus({ isPlaying: true }),
    pause: () => player.emitStatus({ isPlaying: false }),
    seekTo: (positionSec) => player.emitStatus({ positionSec }),
    setRate: (rate) => {
      player.rate = rate;
    },
    release: () => {
      player.isPlaying = false;
      player.isReleased = true;
    },
  };

  // A native player reports a missing file asynchronously.
  Promise.resolve(options.uri).then(files.readUri).catch(options.onError);
  return player;
}
