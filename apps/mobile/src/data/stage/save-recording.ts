import type { Database } from '@/data/database/database';
import { assembleRecording } from '@/data/recordings/assemble-recording';
import { deleteQueuedFiles, deleteUnattachedFiles } from '@/data/recordings/file-deletion';
import type { ActivePerformance } from '@/lib/stage/active-performance';
import { padWaveform } from '@/lib/stage/audio-levels';
import type { FileStore } from '@/platform/files';

import { completeRecording } from './performance-repository';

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
  const audio = await assembleRecording(files, performance.segmentPaths, onProgress);
  if (!audio) return null;

  const durationSec = Math.round(audio.durationSec);
  const { levels } = padWaveform(performance.waveform, audio.durationSec);
  try {
    const showId = completeRecording(database, performance, { audioUri: audio.path, durationSec, levels });
    deleteQueuedFiles(database, files);
    return { showId, durationSec };
  } catch (error) {
    deleteUnattachedFiles(database, files, [audio.path]);
    throw error;
  }
}
