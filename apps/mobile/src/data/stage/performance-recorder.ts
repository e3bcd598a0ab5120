import { observable, type Observable } from '@legendapp/state';

import { MS_PER_SECOND } from '@/lib/jokes/stopwatch';
import type { ActivePerformance } from '@/lib/stage/active-performance';
import { alignWithSegment } from '@/lib/stage/performance-transitions';

import { createLevelMeter, type MeterReading } from './level-meter';
import { recordSegment, type RecordingServices, type Segment, type SegmentEndReason } from './record-segment';

const CHECKPOINT_INTERVAL_SEC = 10;

interface RecorderListeners {
  onSegmentEnd: (reason: SegmentEndReason) => void;
  /** Called periodically while recording, so that the waveform can survive process death. */
  onCheckpoint: () => void;
}

/** Records a performance one segment at a time. Without a current segment, `performance` is returned unchanged. */
export interface PerformanceRecorder {
  readonly meterReading$: Observable<MeterReading>;
  readonly inputName$: Observable<string | null>;
  startSegment: (performance: ActivePerformance, persistPath: (path: string) => void) => Promise<void>;
  /** Returns `performance` with the elapsed time of its audio. */
  alignElapsed: (performance: ActivePerformance, nowMs: number) => ActivePerformance;
  /** Returns `performance` with the waveform of its audio. */
  addWaveform: (performance: ActivePerformance) => ActivePerformance;
  /** Releases the microphone. Returns `performance` with the elapsed time of its audio. */
  endSegment: (performance: ActivePerformance, nowMs: number) => Promise<ActivePerformance>;
}

function getPositionSec({ elapsed }: ActivePerformance, segmentSec: number): number {
  return elapsed.accumulatedMs / MS_PER_SECOND + segmentSec;
}

export function createPerformanceRecorder(
  services: RecordingServices,
  { onSegmentEnd, onCheckpoint }: RecorderListeners,
): PerformanceRecorder {
  const meter = createLevelMeter();
  const inputName$ = observable<string | null>(null);
  let segment: Segment | null = null;

  async function startSegment(performance: ActivePerformance, persistPath: (path: string) => void): Promise<void> {
    if (performance.segmentPaths.length === 0) meter.reset();
    let checkpointSec = 0;

    function handleSample(segmentSec: number, levelDbfs: number): void {
      meter.addSample(getPositionSec(performance, segmentSec), levelDbfs);
      if (segmentSec - checkpointSec < CHECKPOINT_INTERVAL_SEC) return;
      checkpointSec = segmentSec;
      onCheckpoint();
    }

    segment = await recordSegment(services, {
      allowsBackgroundRecording: performance.allowsBackgroundRecording,
      persistPath,
      onSample: handleSample,
      onEnd: onSegmentEnd,
    });
    void segment.getInputName().then((inputName) => inputName$.set(inputName));
  }

  function alignElapsed(performance: ActivePerformance, nowMs: number): ActivePerformance {
    return segment ? alignWithSegment(performance, nowMs, segment.getDurationSec()) : performance;
  }

  function addWaveform(performance: ActivePerformance): ActivePerformance {
    if (!segment) return performance;
    return { ...performance, waveform: meter.getWaveform(getPositionSec(performance, segment.getDurationSec())) };
  }

  async function endSegment(performance: ActivePerformance, nowMs: number): Promise<ActivePerformance> {
    const alignedPerformance = alignElapsed(performance, nowMs);
    await segment?.stop();
    segment = null;
    return alignedPerformance;
  }

  return { meterReading$: meter.reading$, inputName$, startSegment, alignElapsed, addWaveform, endSegment };
}
