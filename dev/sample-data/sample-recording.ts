import times from 'lodash/times';

import type { Database } from '@/data/database/database';
import { assembleRecording } from '@/data/recordings/assemble-recording';
import { attachRecording } from '@/data/shows/recording-repository';
import { normalizeLevel } from '@/lib/stage/audio-levels';
import type { FileStore } from '@/platform/files';

import { createAdtsBytes, getSpeechLevelDbfs } from '../fakes/synthetic-audio';

const LEVEL_COUNT = 120;

export async function attachSampleRecording(
  database: Database,
  files: FileStore,
  showId: string,
  durationSec: number,
): Promise<void> {
  const segmentPath = `Audio/recording-${showId}.aac`;
  const segment = files.createFile(segmentPath);
  segment.writeBytes(0, createAdtsBytes(durationSec));
  segment.close();
  const recording = await assembleRecording(files, [segmentPath]);
  if (!recording) throw new Error(`durationSec ${durationSec} is shorter than one frame`);
  files.deleteFile(segmentPath);

  const levels = times(LEVEL_COUNT, (index) => normalizeLevel(getSpeechLevelDbfs((index * durationSec) / LEVEL_COUNT)));
  attachRecording(database, showId, { audioUri: recording.path, durationSec, levels });
}
