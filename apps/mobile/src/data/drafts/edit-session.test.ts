import type { JokeInput } from '@setlight/schema';
import { buildJokeInput } from '@test/builders';
import { createTestDatabase } from '@test/test-database';

import type { Database } from '@/data/database/database';
import { getChangeCount } from '@/data/database/transaction';
import { EMPTY_JOKE_INPUT, jokeAdapter } from '@/data/jokes/joke-adapter';
import { findJoke, listJokes } from '@/data/jokes/joke-queries';
import { createJoke, deleteJoke, setJokeDuration, updateJoke } from '@/data/jokes/joke-repository';

import { listDrafts } from './draft-repository';
import { commitEditSession, startEditSession, syncDraft } from './edit-session';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function startJokeSession(recordId: string | null) {
  return startEditSession(database, { adapter: jokeAdapter, recordId, emptyValues: EMPTY_JOKE_INPUT });
}

function storeDraft(recordId: string | null, edits: Partial<JokeInput>) {
  const session = startJokeSession(recordId);
  syncDraft(database, session, { ...session.initialValues, ...edits });
}

function commitDraft(recordId: string | null) {
  const session = startJokeSession(recordId);
  return commitEditSession(database, session, session.initialValues).recordId;
}

it('starts from the record if it has no draft', () => {
  const { id } = createJoke(database, buildJokeInput({ title: 'Camping' }));
  storeDraft(null, { title: 'Another draft' });

  expect(startJokeSession(id)).toMatchObject({ initialValues: { title: 'Camping' }, isDraftRestored: false });
});

it('restores a draft whose text is over the limit', () => {
  storeDraft(null, { notes: 'a'.repeat(20_001) });

  expect(startJokeSession(null).initialValues.notes).toHaveLength(20_001);
});

it('keeps the base values of a draft after the record changes', () => {
  const { id } = createJoke(database, buildJokeInput({ notes: 'Base' }));
  storeDraft(id, { notes: 'Local' });

  updateJoke(database, id, buildJokeInput({ notes: 'Remote' }));

  expect(startJokeSession(id)).toMatchObject({ baseValues: { notes: 'Base' }, initialValues: { notes: 'Local' } });
});

it('restores the current value of a field that the draft did not edit', () => {
  const { id } = createJoke(database, buildJokeInput({ durationSec: 0 }));
  storeDraft(id, { notes: 'Local' });

  setJokeDuration(database, { id, durationSec: 90 });

  expect(startJokeSession(id)).toMatchObject({ baseValues: { durationSec: 90 }, initialValues: { durationSec: 90 } });
});

it('lists one draft for each editor, most recent first', () => {
  const { id } = createJoke(database, buildJokeInput());

  storeDraft(null, { title: 'First' });
  storeDraft(id, { title: 'Second' });
  storeDraft(null, { title: 'Third' });

  expect(listDrafts(database).map((draft) => draft.label)).toEqual(['Third', 'Second']);
});

it('deletes a draft whose edits are reverted', () => {
  storeDraft(null, { title: 'Camping' });

  storeDraft(null, { title: '' });

  expect(listDrafts(database)).toEqual([]);
});

it('does not count a draft as a change to the records', () => {
  storeDraft(null, { title: 'Camping' });

  expect(getChangeCount(database)).toBe(0);
});

it('deletes the draft on commit', () => {
  storeDraft(null, { title: 'Camping' });

  commitDraft(null);

  expect(listDrafts(database)).toEqual([]);
});

it('keeps the draft if the commit fails', () => {
  storeDraft(null, { notes: 'No title' });

  expect(() => commitDraft(null)).toThrow('A title is required.');

  expect(listDrafts(database)).toMatchObject([{ values: { notes: 'No title' } }]);
});

it('commits only the edited fields', () => {
  const { id } = createJoke(database, buildJokeInput({ durationSec: 0 }));
  const session = startJokeSession(id);
  setJokeDuration(database, { id, durationSec: 90 });

  commitEditSession(database, session, { ...session.initialValues, notes: 'Local' });

  expect(findJoke(database, id)).toMatchObject({ notes: 'Local', durationSec: 90 });
});

it('keeps updatedAt if nothing was edited', () => {
  const { id, updatedAt } = createJoke(database, buildJokeInput());

  commitDraft(id);

  expect(findJoke(database, id)?.updatedAt).toBe(updatedAt);
});

it('commits the draft of a deleted record as a new record', () => {
  const { id } = createJoke(database, buildJokeInput({ title: 'Camping' }));
  storeDraft(id, { notes: 'Local' });
  deleteJoke(database, id);

  const newId = commitDraft(id);

  expect(listJokes(database)).toMatchObject([{ id: newId, title: 'Camping', notesPreview: 'Local' }]);
});
