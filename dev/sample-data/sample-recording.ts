import clamp from 'lodash/clamp';
import times from 'lodash/times';

import type { Database } from '@/data/database/database';
import { attachRecording } from '@/data/shows/recording-repository';
import type { FileStore } from '@/platform/files';

import { createAdtsBytes, getSpeechLevelDbfs } from '../fakes/synthetic-audio';

const LEVEL_COUNT = 120;

/** The audio stays in ADTS, which Chromium can seek, because remuxing it would delay the preview's start. */
export function attachSampleRecording(database: Database, files: FileStore, showId: string, durationSec: number): void {
  const audioUri = `recordings/${showId}.aac`;
  const file = files.createFile(audioUri);
  file.writeBytes(0, createAdtsBytes(durationSec));
  file.close();

  const levels = times(LEVEL_COUNT, (index) =>
    clamp(1 + getSpeechLevelDbfs((index * durationSec) / LEVEL_COUNT) / 55, 0, 1),
  );
  attachRecording(database, showId, { audioUri, durationSec, levels });
}
