import { buildJokeInput } from '@test/builders';
import { buildShowInput } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import { readRecords } from '@/data/backup/snapshot-queries';
import { jokeAdapter } from '@/data/jokes/joke-adapter';
import { showAdapter } from '@/data/shows/show-adapter';

import { commitEditSession, startEditSession } from './edit-session';

/** Saves `draftChanges` after the record has received `recordChanges`. */
async function commitStaleDraft(adapter, values, draftChanges, recordChanges) {
  const database = await createTestDatabase();
  const recordId = adapter.createRecord(database, values).id;
  const session = startEditSession(database, { adapter, recordId, emptyValues: values });
  adapter.updateRecord(database, recordId, { ...values, ...recordChanges });
  const { conflict } = commitEditSession(database, session, { ...values, ...draftChanges });
  return { conflict, ...readRecords(database) };
}

describe('saving a joke that changed after its draft started', () => {
  const commitJoke = (draftChanges, recordChanges) =>
    commitStaleDraft(jokeAdapter, buildJokeInput({ title: 'A', notes: 'Base' }), draftChanges, recordChanges);

  it('copies the other notes to a new joke', async () => {
    expect(await commitJoke({ notes: 'Draft' }, { notes: 'Merged' })).toMatchObject({
      jokes: [
        { title: 'A', notes: 'Draft' },
        { title: 'A (other version)', notes: 'Merged' },
      ],
      conflict: { resolution: 'copied' },
    });
  });

  it('reports no conflict if the two changed different fields', async () => {
    expect(await commitJoke({ notes: 'Draft' }, { title: 'Merged' })).toMatchObject({
      jokes: [{ title: 'Merged', notes: 'Draft' }],
      conflict: undefined,
    });
  });

  it('reports the title that it replaces', async () => {
    const { conflict } = await commitJoke({ title: 'Draft' }, { title: 'Merged' });

    expect(conflict).toEqual({ resolution: 'replaced', replacedText: 'Merged' });
  });

  it('keeps the topics of both', async () => {
    const { jokes } = await commitJoke({ topics: ['Draft'] }, { topics: ['Merged'] });

    expect(jokes).toMatchObject([{ topics: ['Draft', 'Merged'] }]);
  });
});

describe('saving a show that changed after its draft started', () => {
  const commitShow = (draftChanges, recordChanges) =>
    commitStaleDraft(showAdapter, buildShowInput(), draftChanges, recordChanges);

  it('appends the other notes', async () => {
    expect(await commitShow({ notes: 'Draft' }, { notes: 'Merged' })).toMatchObject({
      shows: [{ notes: 'Draft\nMerged' }],
      conflict: { resolution: 'appended' },
    });
  });

  it('reports the venue that it replaces', async () => {
    const { conflict } = await commitShow({ venueName: 'Draft' }, { venueName: 'Merged' });

    expect(conflict).toEqual({ resolution: 'replaced', replacedText: 'Merged' });
  });
});
