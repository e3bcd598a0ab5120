import { observable, type Observable } from '@legendapp/state';

import { buildWaveform, normalizeLevel, type Waveform } from '@/lib/stage/audio-levels';

const RECENT_LEVEL_COUNT = 56;
const PEAKS_PER_SECOND = 4;
const DIGITAL_SILENCE_DBFS = -160;
const SIGNAL_TIMEOUT_SEC = 4;

export interface MeterReading {
  /** A fixed number of levels in [0, 1], oldest first. */
  recentLevels: number[];
  /** Android reports no interruption when a call takes the microphone: it records digital silence. */
  isSignalLost: boolean;
}

export interface LevelMeter {
  readonly reading$: Observable<MeterReading>;
  /** `positionSec` is the position in the whole recording. */
  addSample: (positionSec: number, levelDbfs: number) => void;
  /** An interval without samples, as in the background on Android, has level 0. */
  getWaveform: (durationSec: number) => Waveform;
  reset: () => void;
}

function createEmptyReading(): MeterReading {
  return { recentLevels: new Array<number>(RECENT_LEVEL_COUNT).fill(0), isSignalLost: false };
}

export function createLevelMeter(): LevelMeter {
  const reading$ = observable(createEmptyReading());
  const peaksByIndex = new Map<number, number>();
  let lastSignalSec = 0;

  function addSample(positionSec: number, levelDbfs: number): void {
    const level = normalizeLevel(levelDbfs);
    const index = Math.floor(positionSec * PEAKS_PER_SECOND);
    peaksByIndex.set(index, Math.max(level, peaksByIndex.get(index) ?? 0));
    if (levelDbfs > DIGITAL_SILENCE_DBFS) lastSignalSec = positionSec;
    reading$.set({
      recentLevels: [...reading$.peek().recentLevels.slice(1), level],
      isSignalLost: positionSec - lastSignalSec >= SIGNAL_TIMEOUT_SEC,
    });
  }

  function getWaveform(durationSec: number): Waveform {
    const length = Math.floor(durationSec * PEAKS_PER_SECOND);
    const peaks = Array.from({ length }, (_, index) => peaksByIndex.get(index) ?? 0);
    return buildWaveform(peaks, durationSec);
  }

  function resetMeter(): void {
    peaksByIndex.clear();
    lastSignalSec = 0;
    reading$.set(createEmptyReading());
  }

  return { reading$, addSample, getWaveform, reset: resetMeter };
}
