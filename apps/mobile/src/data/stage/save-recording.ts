import type { Database } from '@/data/database/database';
import { assembleRecording } from '@/data/recordings/assemble-recording';
import type { ActivePerformance } from '@/lib/active-performance';
import type { FileStore } from '@/platform/files';

import { completeRecording } from './performance-repository';

/** Never throws: a leftover file costs only space, and must not fail a save that is already committed. */
export function deleteAudioFiles(files: FileStore, paths: string[]): void {
  for (const path of paths) {
    try {
      files.deleteFile(path);
    } catch (error) {
      console.warn(`Deleting ${path} failed`, error);
    }
  }
}

/**
 * Attaches the segments to the show as one file, and only then deletes them and the audio that they replace.
 * Returns null, with nothing changed, if no audio was recorded. It can run again after a failure or process death.
 */
export async function saveRecording(
  database: Database,
  files: FileStore,
  performance: ActivePerformance,
  onProgress: (fraction: number) => void,
): Promise<{ showId: string; durationSec: number } | null> {
  const { segmentPaths, levels } = performance;
  const audio = await assembleRecording(files, segmentPaths, onProgress);
  if (!audio) return null;

  const durationSec = Math.round(audio.durationSec);
  try {
    const recording = { audioUri: audio.path, durationSec, levels };
    const { showId, replacedAudioUri } = completeRecording(database, performance, recording);
    deleteAudioFiles(files, replacedAudioUri === null ? segmentPaths : [...segmentPaths, replacedAudioUri]);
    return { showId, durationSec };
  } catch (error) {
    deleteAudioFiles(files, [audio.path]);
    throw error;
  }
}
