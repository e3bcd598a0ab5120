import { buildJokeInput, createJokesWithTitles } from '@test/builders';
import { createShowWithJokes } from '@test/show-builders';
import { createTestDatabase, rejectWrites } from '@test/test-database';

import type { Database } from '@/data/database/database';
import { jokeSearchTexts, jokeTexts, jokeTopics, performedJokes, shows } from '@/data/database/tables';
import { updateRecord } from '@/data/database/update-record';
import { listJokes } from '@/data/jokes/joke-queries';
import { deleteJoke, updateJoke } from '@/data/jokes/joke-repository';
import { deleteSetList } from '@/data/set-lists/set-list-repository';
import { listPerformedJokes } from '@/data/shows/performed-joke-queries';
import { deleteShow } from '@/data/shows/show-repository';
import type { FileStore } from '@/platform/files';

import { purgeTrashItems } from './purge-records';
import { listTrashItems } from './trash-queries';
import { undeleteJoke } from './undelete-records';
import { createMemoryFileStore } from '../../../../../dev/fakes/memory-file-store';

let database: Database;
let documentFiles: FileStore;

beforeEach(async () => {
  database = await createTestDatabase();
  documentFiles = createMemoryFileStore('file:///documents/');
});

function purgeAllItems() {
  purgeTrashItems(database, documentFiles, listTrashItems(database));
}

/** A restore leaves a show in this state. */
async function createDeletedShowWithRecording(audioUri: string) {
  const { show } = createShowWithJokes(database, []);
  await documentFiles.writeText(audioUri, 'audio');
  updateRecord(database, shows, show.id, { audioUri, audioDurationSec: 60, deletedAt: show.createdAt });
  return show;
}

it('leaves the other items in Trash', () => {
  const jokeIds = createJokesWithTitles(database, ['A', 'B']);
  jokeIds.forEach((id) => deleteJoke(database, id));

  purgeTrashItems(database, documentFiles, [{ recordType: 'joke', id: jokeIds[0] }]);

  expect(listTrashItems(database)).toMatchObject([{ title: 'B' }]);
});

it('keeps a record that was undeleted after it was listed', () => {
  const [id] = createJokesWithTitles(database, ['A']);
  deleteJoke(database, id);
  const items = listTrashItems(database);
  undeleteJoke(database, id);

  purgeTrashItems(database, documentFiles, items);

  expect(listJokes(database)).toMatchObject([{ title: 'A' }]);
});

it('keeps the latest title of a purged joke in its show', () => {
  const { show, jokeIds } = createShowWithJokes(database, ['Airport', 'Banking']);
  updateJoke(database, jokeIds[0], buildJokeInput({ title: 'Yogurt' }));
  deleteJoke(database, jokeIds[0]);

  purgeAllItems();

  expect(listPerformedJokes(database, show.id)).toMatchObject([{ title: 'Yogurt' }, { title: 'Banking' }]);
});

it('keeps the jokes of a purged set list in its show', () => {
  const { show, setList } = createShowWithJokes(database, ['A']);
  deleteSetList(database, setList.id);

  purgeAllItems();

  expect(listPerformedJokes(database, show.id)).toMatchObject([{ title: 'A', jokeDurationSec: 60 }]);
});

it.each(Object.entries({ jokeTexts, jokeSearchTexts, jokeTopics, performedJokes }))(
  'leaves no row of a purged record in %s',
  (_tableName, table) => {
    const { show, jokeIds } = createShowWithJokes(database, ['A']);
    updateJoke(database, jokeIds[0], buildJokeInput({ notes: 'Private', topics: ['Family'] }));
    deleteShow(database, show.id);
    deleteJoke(database, jokeIds[0]);

    purgeAllItems();

    expect(database.orm.select().from(table).all()).toEqual([]);
  },
);

it('deletes the audio file of the purged show only', async () => {
  const { id } = await createDeletedShowWithRecording('recordings/purged.aac');
  await createDeletedShowWithRecording('recordings/other.aac');

  purgeTrashItems(database, documentFiles, [{ recordType: 'show', id }]);

  expect(documentFiles.listFiles('recordings')).toEqual(['recordings/other.aac']);
});

it('keeps the audio file if the write fails', async () => {
  await createDeletedShowWithRecording('recordings/show.aac');
  rejectWrites(database);

  expect(purgeAllItems).toThrow('readonly database');
  expect(documentFiles.listFiles('recordings')).toEqual(['recordings/show.aac']);
});
