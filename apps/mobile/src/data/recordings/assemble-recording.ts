import type { FileHandle, FileStore } from '@/platform/files';

import { MAX_FRAME_BYTES } from './adts';
import { createFrameReader, hasAudio, type FrameReader } from './segment-reader';

const RECORDINGS_DIRECTORY = 'recordings';

export interface AssembledRecording {
  /** Relative to the root of the file store. */
  path: string;
  durationSec: number;
}

/** Resolves to the duration written, in seconds. */
type AudioWriter = (file: FileHandle, readFrames: FrameReader) => Promise<number>;

function loadM4aWriter(): AudioWriter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An inline require keeps mediabunny out of start-up.
  const m4aWriter: typeof import('./m4a-writer') = require('./m4a-writer');
  return m4aWriter.writeM4a;
}

function writeAdts(file: FileHandle, readFrames: FrameReader): Promise<number> {
  let offset = 0;
  return readFrames(({ bytes }) => {
    file.writeBytes(offset, bytes);
    offset += bytes.length;
  });
}

async function writeRecording(
  files: FileStore,
  path: string,
  writeAudio: AudioWriter,
  readFrames: FrameReader,
): Promise<AssembledRecording> {
  const file = files.createFile(path);
  try {
    return { path, durationSec: await writeAudio(file, readFrames).finally(file.close) };
  } catch (error) {
    files.deleteFile(path);
    throw error;
  }
}

/** Data in another format may still be audio, so it must not be reported as empty and then deleted. */
function assertSegmentsEmpty(files: FileStore, segmentPaths: string[]): void {
  const unreadablePath = segmentPaths.find((path) => (files.getSizeBytes(path) ?? 0) > MAX_FRAME_BYTES);
  if (unreadablePath) throw new Error(`Segment ${unreadablePath} is not ADTS`);
}

/**
 * Remuxes ADTS segments into one M4A file or, if that fails, joins them into one ADTS file, which Android cannot seek.
 * Returns null if they hold no audio. The segments are not changed, and the result is named after the first one with
 * audio, so a rerun after process death replaces the partial file.
 */
export async function assembleRecording(
  files: FileStore,
  segmentPaths: string[],
  onProgress?: (fraction: number) => void,
): Promise<AssembledRecording | null> {
  const audioPaths = segmentPaths.filter((path) => hasAudio(files, path));
  const baseName = audioPaths[0]?.replace(/^.*\/|\.aac$/g, '');
  if (baseName === undefined) {
    assertSegmentsEmpty(files, segmentPaths);
    return null;
  }

  const m4aPath = `${RECORDINGS_DIRECTORY}/${baseName}.m4a`;
  const adtsPath = `${RECORDINGS_DIRECTORY}/${baseName}-joined.aac`;
  const readFrames = createFrameReader(files, audioPaths, onProgress);
  files.deleteFile(adtsPath);

  try {
    return await writeRecording(files, m4aPath, loadM4aWriter(), readFrames);
  } catch (error) {
    console.warn(`Remuxing into ${m4aPath} failed`, error);
    return writeRecording(files, adtsPath, writeAdts, readFrames);
  }
}
