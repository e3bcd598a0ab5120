import type { AudioPlayer, PlayerOptions } from '@/platform/audio';

import { documentFiles } from './browser-files';
import { createFakeMicrophone } from '../fakes/fake-microphone';

// `?microphone=denied` denies the permission, and `?microphone=silent` records digital silence.
const microphoneParameter = new URLSearchParams(window.location.search).get('microphone');

/** A browser's recorder cannot write ADTS, so the preview records a generated tone. */
export const browserMicrophone = createFakeMicrophone(documentFiles);
if (microphoneParameter === 'denied') browserMicrophone.permission = 'denied';
if (microphoneParameter === 'silent') browserMicrophone.fixedLevelDbfs = -Infinity;

export function createBrowserAudioPlayer({ uri, onStatusChange, onError }: PlayerOptions): AudioPlayer {
  const audio = new Audio();
  const abortController = new AbortController();
  const { signal } = abortController;

  const emitStatus = (): void =>
    onStatusChange({ isPlaying: !audio.paused && !audio.error, positionSec: audio.currentTime });
  for (const eventName of ['play', 'pause', 'seeking', 'timeupdate']) {
    audio.addEventListener(eventName, emitStatus, { signal });
  }
  audio.addEventListener('error', () => onError(new Error(`Playback of ${uri} failed`)), { signal });
  audio.addEventListener('timeupdate', () => {
    if (browserMicrophone.recorders.at(-1)?.state === 'recording') audio.pause();
  });

  try {
    audio.src = URL.createObjectURL(new Blob([documentFiles.readUri(uri)]));
  } catch {
    // An empty source fires the error event, as a missing file does on a device.
    audio.src = '';
  }

  return {
    // play() rejects when a pause interrupts it, and for a failure that the error event also reports.
    play: () => {
      if (!signal.aborted) audio.play().catch(() => {});
    },
    pause: () => audio.pause(),
    seekTo: (positionSec) => {
      audio.currentTime = positionSec;
    },
    setRate: (rate) => {
      audio.playbackRate = rate;
    },
    release: () => {
      abortController.abort();
      audio.pause();
      URL.revokeObjectURL(audio.src);
      audio.removeAttribute('src');
      audio.load();
    },
  };
}
