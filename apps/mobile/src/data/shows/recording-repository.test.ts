import { createRecordedShow, RECORDING } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import type { Database } from '@/data/database/database';
import { deleteQueuedFiles } from '@/data/recordings/file-deletion';

import { attachRecording, detachRecording } from './recording-repository';
import { findShow, listWaveformLevels } from './show-queries';
import { deleteShow } from './show-repository';

const NEW_RECORDING = { audioUri: 'new.m4a', durationSec: 89.6, levels: [1] };

let database: Database;
let showId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  showId = createRecordedShow(database).show.id;
});

/** Returns the deleted paths. */
function flushDeletionQueue() {
  const deleteFile = jest.fn();
  deleteQueuedFiles(database, { deleteFile });
  return deleteFile.mock.calls.flat();
}

describe('attachRecording', () => {
  it('stores the recording with its rounded duration', () => {
    attachRecording(database, showId, NEW_RECORDING);

    expect(findShow(database, showId)).toMatchObject({ audioUri: 'new.m4a', audioDurationSec: 90, durationSec: 90 });
  });

  it('replaces the waveform', () => {
    attachRecording(database, showId, NEW_RECORDING);

    expect(listWaveformLevels(database, showId)).toEqual([1]);
  });

  it('queues the deletion of the replaced file', () => {
    attachRecording(database, showId, NEW_RECORDING);

    expect(flushDeletionQueue()).toEqual(['recordings/show.m4a']);
  });

  it('keeps a file that is attached again', () => {
    attachRecording(database, showId, RECORDING);

    expect(flushDeletionQueue()).toEqual([]);
  });
});

describe.each([
  ['detachRecording', detachRecording],
  ['deleteShow', deleteShow],
])('%s', (_name, removeRecording) => {
  it('clears the recording but not the duration', () => {
    removeRecording(database, showId);

    expect(findShow(database, showId)).toMatchObject({ audioUri: null, audioDurationSec: null, durationSec: 600 });
  });

  it('queues the deletion of the audio file', () => {
    removeRecording(database, showId);

    expect(flushDeletionQueue()).toEqual(['recordings/show.m4a']);
  });

  it('deletes the waveform', () => {
    removeRecording(database, showId);

    expect(listWaveformLevels(database, showId)).toEqual([]);
  });
});
