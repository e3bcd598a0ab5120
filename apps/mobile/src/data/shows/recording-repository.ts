import { eq } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { shows, waveforms } from '@/data/database/tables';
import { runWrite } from '@/data/database/transaction';
import { updateRecord } from '@/data/database/update-record';
import { enqueueFileDeletions } from '@/data/recordings/file-deletion';

import { findShow } from './show-queries';

export interface Recording {
  /** Relative to the document directory. */
  audioUri: string;
  durationSec: number;
  /** Evenly spaced, each in [0, 1]. Empty if no levels were measured. */
  levels: number[];
}

/** Keeps the show's duration. Queues the audio file for `deleteQueuedFiles`. */
export function detachRecording(database: Database, showId: string): void {
  const previousAudioUri = findShow(database, showId)?.audioUri ?? null;
  runWrite(database, () => {
    updateRecord(database, shows, showId, { audioUri: null, audioDurationSec: null });
    database.orm.delete(waveforms).where(eq(waveforms.showId, showId)).run();
    if (previousAudioUri !== null) enqueueFileDeletions(database, [previousAudioUri]);
  });
}

/** Queues the audio file that `recording` replaces for `deleteQueuedFiles`. */
export function attachRecording(database: Database, showId: string, recording: Recording): void {
  const { audioUri, levels } = recording;
  const durationSec = Math.round(recording.durationSec);
  runWrite(database, () => {
    detachRecording(database, showId);
    updateRecord(database, shows, showId, { audioUri, audioDurationSec: durationSec, durationSec });
    database.orm.insert(waveforms).values({ showId, levels }).run();
  });
}
