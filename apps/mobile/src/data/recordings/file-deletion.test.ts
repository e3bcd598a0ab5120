import { createRecordedShow } from '@test/show-builders';
import { createTestDatabase, rejectWrites } from '@test/test-database';

import { deleteQueuedFiles, enqueueFileDeletions } from './file-deletion';
import { createMemoryFileStore } from '../../../../../dev/fakes/memory-file-store';

const AUDIO_PATH = 'recordings/show.m4a';

let database;
let files;

beforeEach(async () => {
  database = await createTestDatabase();
  files = createMemoryFileStore('file:///documents/');
  files.createFile(AUDIO_PATH);
});

it('deletes a queued file', () => {
  enqueueFileDeletions(database, [AUDIO_PATH]);

  deleteQueuedFiles(database, files);

  expect(files.listFiles('recordings')).toEqual([]);
});

it('keeps a file that is unreferenced but not queued', () => {
  enqueueFileDeletions(database, ['recordings/other.m4a']);

  deleteQueuedFiles(database, files);

  expect(files.listFiles('recordings')).toEqual([AUDIO_PATH]);
});

it('keeps a queued file that a show refers to', () => {
  enqueueFileDeletions(database, [AUDIO_PATH]);
  createRecordedShow(database);

  deleteQueuedFiles(database, files);

  expect(files.listFiles('recordings')).toEqual([AUDIO_PATH]);
});

it('deletes a queued file when writes fail', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  enqueueFileDeletions(database, [AUDIO_PATH]);
  rejectWrites(database);

  deleteQueuedFiles(database, files);

  expect(files.listFiles('recordings')).toEqual([]);
});
