import sumBy from 'lodash/sumBy';

import type { FileStore } from '@/platform/files';

import { findSyncOffset, MAX_FRAME_BYTES, parseAdtsFrames, type AdtsFrame } from './adts';

const READ_SIZE_BYTES = 4 * MAX_FRAME_BYTES;
const MAX_BLOCKING_MS = 50;

interface FrameBatch {
  frames: AdtsFrame[];
  /** The concatenation of `frames`. */
  bytes: Uint8Array;
}

/** Passes every complete frame to `handleBatch`, in order. Resolves to their total duration in seconds. */
export type FrameReader = (handleBatch: (batch: FrameBatch) => Promise<void> | void) => Promise<number>;

/** Skips corrupt bytes and a truncated last frame. */
function* readFrameBatches(files: FileStore, path: string): Generator<FrameBatch> {
  const sizeBytes = files.getSizeBytes(path);
  if (!sizeBytes) return;
  const file = files.openFile(path);
  try {
    let offset = 0;
    while (offset < sizeBytes) {
      const chunk = file.readBytes(offset, READ_SIZE_BYTES);
      const frames = parseAdtsFrames(chunk);
      if (frames.length > 0) {
        const byteCount = sumBy(frames, (frame) => frame.bytes.length);
        yield { frames, bytes: chunk.slice(0, byteCount) };
        offset += byteCount;
      } else {
        const syncOffset = findSyncOffset(chunk);
        offset += syncOffset === -1 ? READ_SIZE_BYTES : syncOffset;
      }
    }
  } finally {
    file.close();
  }
}

export function hasAudio(files: FileStore, path: string): boolean {
  const [firstBatch] = readFrameBatches(files, path);
  return firstBatch !== undefined;
}

export function createFrameReader(
  files: FileStore,
  segmentPaths: string[],
  onProgress?: (fraction: number) => void,
): FrameReader {
  const totalBytes = sumBy(segmentPaths, (path) => files.getSizeBytes(path) ?? 0);

  return async (handleBatch) => {
    let durationSec = 0;
    let processedBytes = 0;
    let lastYieldTimeMs = Date.now();
    for (const path of segmentPaths) {
      for (const batch of readFrameBatches(files, path)) {
        await handleBatch(batch);
        durationSec += sumBy(batch.frames, (frame) => frame.durationSec);
        processedBytes += batch.bytes.length;
        if (Date.now() - lastYieldTimeMs < MAX_BLOCKING_MS) continue;

        onProgress?.(processedBytes / totalBytes);
        // Awaiting a promise runs only microtasks; rendering and touch handling need a new task.
        await new Promise((resolve) => setTimeout(resolve, 0));
        lastYieldTimeMs = Date.now();
      }
    }
    onProgress?.(1);
    return durationSec;
  };
}
