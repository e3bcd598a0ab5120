import sumBy from 'lodash/sumBy';

import type { FileStore } from '@/platform/files';

import { parseAdtsFrames, type AdtsFrame } from './adts';

// Must exceed the longest ADTS frame, 8,191 bytes.
const READ_SIZE_BYTES = 32 * 1024;
const MAX_BLOCKING_MS = 50;

/** Passes every complete frame to `handleFrames`, in order and in small batches. Resolves to their duration in seconds. */
export type FrameReader = (handleFrames: (frames: AdtsFrame[]) => Promise<void> | void) => Promise<number>;

function* readFrameBatches(files: FileStore, path: string): Generator<{ frames: AdtsFrame[]; byteCount: number }> {
  const sizeBytes = files.getSizeBytes(path);
  if (!sizeBytes) return;
  const file = files.openFile(path);
  try {
    let offset = 0;
    while (offset < sizeBytes) {
      const frames = parseAdtsFrames(file.readBytes(offset, READ_SIZE_BYTES));
      if (frames.length === 0) return;
      const byteCount = sumBy(frames, (frame) => frame.bytes.length);
      yield { frames, byteCount };
      offset += byteCount;
    }
  } finally {
    file.close();
  }
}

export function createFrameReader(
  files: FileStore,
  segmentPaths: string[],
  onProgress?: (fraction: number) => void,
): FrameReader {
  const totalBytes = sumBy(segmentPaths, (path) => files.getSizeBytes(path) ?? 0);

  return async (handleFrames) => {
    let durationSec = 0;
    let readBytes = 0;
    let lastYieldTimeMs = Date.now();
    for (const path of segmentPaths) {
      for (const { frames, byteCount } of readFrameBatches(files, path)) {
        await handleFrames(frames);
        durationSec += sumBy(frames, (frame) => frame.durationSec);
        readBytes += byteCount;
        if (Date.now() - lastYieldTimeMs < MAX_BLOCKING_MS) continue;

        onProgress?.(readBytes / totalBytes);
        // Awaiting a promise runs only microtasks; rendering and touch handling need a new task.
        await new Promise((resolve) => setTimeout(resolve, 0));
        lastYieldTimeMs = Date.now();
      }
    }
    return durationSec;
  };
}
