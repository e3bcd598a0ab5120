import type { PlatformServices } from '@/platform/services';

const POLL_INTERVAL_MS = 100;

export type RecordingServices = Pick<PlatformServices, 'microphone' | 'documentFiles'>;

/** `systemStop` is the Stop button of Android's recording notification. */
export type SegmentEndReason = 'interruption' | 'failure' | 'systemStop';

interface SegmentOptions {
  allowsBackgroundRecording: boolean;
  /** Called before any audio is written to `path`. If it throws, nothing is recorded. */
  persistPath: (path: string) => void;
  onSample: (segmentSec: number, levelDbfs: number) => void;
  /** The segment is no longer recording. Call `stop` at once, before the system resumes it. */
  onEnd: (reason: SegmentEndReason) => void;
}

export interface Segment {
  getDurationSec: () => number;
  getInputName: () => Promise<string | null>;
  stop: () => Promise<void>;
}

/** Records one uninterrupted interval into a new file. It polls, because an interruption emits no event. */
export async function recordSegment(
  { microphone, documentFiles }: RecordingServices,
  { allowsBackgroundRecording, persistPath, onSample, onEnd }: SegmentOptions,
): Promise<Segment> {
  const recorder = await microphone.prepareRecorder({
    allowsBackgroundRecording,
    onUnsolicitedFinish: ({ hasError }) => onEnd(hasError ? 'failure' : 'systemStop'),
  });
  try {
    persistPath(recorder.path);
  } catch (error) {
    await recorder.stop();
    documentFiles.deleteFile(recorder.path);
    throw error;
  }

  try {
    recorder.start();
  } catch (error) {
    console.warn(`Recording to ${recorder.path} failed to start`, error);
    onEnd('failure');
  }

  const pollInterval = setInterval(() => {
    const { isRecording, durationSec, levelDbfs } = recorder.getStatus();
    if (!isRecording) onEnd('interruption');
    else if (levelDbfs !== null) onSample(durationSec, levelDbfs);
  }, POLL_INTERVAL_MS);

  return {
    getDurationSec: () => recorder.getStatus().durationSec,
    getInputName: recorder.getInputName,
    stop: () => {
      clearInterval(pollInterval);
      return recorder.stop();
    },
  };
}
