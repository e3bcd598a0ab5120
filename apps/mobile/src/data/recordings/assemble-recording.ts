import type { FileHandle, FileStore } from '@/platform/files';

import { createFrameReader, type FrameReader } from './segment-reader';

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
  return readFrames((frames) => {
    for (const { bytes } of frames) {
      file.writeBytes(offset, bytes);
      offset += bytes.length;
    }
  });
}

async function writeRecording(
  files: FileStore,
  path: string,
  writeAudio: (file: FileHandle) => Promise<number>,
): Promise<AssembledRecording | null> {
  const file = files.createFile(path);
  let durationSec = 0;
  try {
    durationSec = await writeAudio(file);
  } finally {
    file.close();
    if (durationSec === 0) files.deleteFile(path);
  }
  return durationSec === 0 ? null : { path, durationSec };
}

/**
 * Remuxes ADTS segments into one M4A file or, if that fails, joins them into one ADTS file, which Android cannot seek.
 * Returns null if they hold no audio. The segments are not changed, and the result is named after the first one, so a
 * rerun after process death overwrites the partial file.
 */
export async function assembleRecording(
  files: FileStore,
  segmentPaths: string[],
  onProgress?: (fraction: number) => void,
): Promise<AssembledRecording | null> {
  const baseName = segmentPaths[0]?.replace(/^.*\/|\.aac$/g, '');
  if (baseName === undefined) return null;
  const basePath = `${RECORDINGS_DIRECTORY}/${baseName}`;
  const readFrames = createFrameReader(files, segmentPaths, onProgress);

  try {
    return await writeRecording(files, `${basePath}.m4a`, (file) => loadM4aWriter()(file, readFrames));
  } catch (error) {
    console.warn(`Remuxing into ${basePath}.m4a failed`, error);
    return writeRecording(files, `${basePath}-joined.aac`, (file) => writeAdts(file, readFrames));
  }
}
