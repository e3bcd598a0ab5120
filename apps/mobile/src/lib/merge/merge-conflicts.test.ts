import {
  buildJoke,
  buildJokes,
  buildPerformedJoke,
  buildSetList,
  buildShow,
  DAY_1,
  DAY_2,
  DAY_3,
  DELETED,
  runMerge,
} from '@test/merge-builders';
import times from 'lodash/times';

/** Merges two edits of one joke. The local one is later, unless `localChanges` has an `updatedAt`. */
function mergeJokeEdits(localChanges, remoteChanges, baseFields = {}) {
  return runMerge({
    base: { jokes: [buildJoke('A', baseFields)] },
    local: { jokes: [buildJoke('A', { updatedAt: DAY_3, ...localChanges })] },
    remote: { jokes: [buildJoke('A', { updatedAt: DAY_2, ...remoteChanges })] },
  }).jokes;
}

describe('rule 3: a field that both sides changed', () => {
  const notes = 'Shared';

  it.each([
    [DAY_3, 'Local'],
    [DAY_2, 'Remote'],
    [DAY_1, 'Remote'],
  ])('with a local updatedAt of %s is %j', (updatedAt, expectedTitle) => {
    const jokes = mergeJokeEdits({ title: 'Local', notes, updatedAt }, { title: 'Remote', notes, updatedAt: DAY_2 });

    expect(jokes).toMatchObject([{ title: expectedTitle }]);
  });

  it('is the live record’s if the later one is deleted', () => {
    const jokes = mergeJokeEdits({ title: 'Local', notes, ...DELETED }, { title: 'Remote', notes });

    expect(jokes).toMatchObject([{ title: 'Remote' }]);
  });
});

describe('rule 3: a joke’s other notes', () => {
  it('become a joke after the original', () => {
    expect(mergeJokeEdits({ notes: 'Local' }, { notes: 'Remote' })).toMatchObject([
      { title: 'A', notes: 'Local', sortIndex: 0 },
      { title: 'A (other version)', notes: 'Remote', sortIndex: 1 },
    ]);
  });

  it('become a joke if there is no base', () => {
    const { jokes } = runMerge({
      local: { jokes: [buildJoke('A', { notes: 'Local' })] },
      remote: { jokes: [buildJoke('A', { notes: 'Remote' })] },
    });

    expect(jokes).toMatchObject([{ notes: 'Remote' }, { notes: 'Local' }]);
  });

  it('get a title within the limit, in whole characters', () => {
    const [, copy] = mergeJokeEdits({ title: '🎤'.repeat(200), notes: 'Local' }, { notes: 'Remote' });

    expect(copy.title).toBe(`${'🎤'.repeat(184)} (other version)`);
  });

  it('are not copied if the kept notes contain them', () => {
    expect(mergeJokeEdits({ notes: 'First. Second.' }, { notes: 'First.' })).toHaveLength(1);
  });

  it('are not copied if a live joke has them', () => {
    const { jokes } = runMerge({
      local: { jokes: [buildJoke('A', { notes: 'Local' })] },
      remote: { jokes: [buildJoke('A', { notes: 'Remote' }), buildJoke('B', { notes: 'Local' })] },
    });

    expect(jokes).toHaveLength(2);
  });

  it('get a random id if an edited copy has theirs', () => {
    const [original, copy] = mergeJokeEdits({ notes: 'Local' }, { notes: 'Remote' });

    const { jokes } = runMerge({
      local: { jokes: [original, { ...copy, notes: 'Edited' }] },
      remote: { jokes: [buildJoke('A', { notes: 'Remote', updatedAt: DAY_2 })] },
    });

    expect(jokes).toContainEqual(expect.objectContaining({ id: 'random id', notes: 'Remote' }));
  });
});

describe('rule 3: the other title of a joke with no notes', () => {
  it('becomes the notes of a joke after the original', () => {
    expect(mergeJokeEdits({ title: 'Local' }, { title: 'Remote' })).toMatchObject([
      { title: 'Local', notes: '' },
      { title: 'Local (other version)', notes: 'Remote' },
    ]);
  });

  it.each([
    ['it is unchanged', 'A'],
    ['the kept title contains it', 'First.'],
  ])('is not copied if %s', (_name, otherTitle) => {
    expect(mergeJokeEdits({ title: 'First. Second.' }, { title: otherTitle })).toHaveLength(1);
  });
});

describe('rule 3: topics', () => {
  it('take the additions and removals of both sides, in one letter case', () => {
    const jokes = mergeJokeEdits({ topics: ['Work', 'Food'] }, { topics: ['food', 'Pets'] }, { topics: ['Work'] });

    expect(jokes).toMatchObject([{ topics: ['Food', 'Pets'] }]);
  });

  it('are truncated to the first 20', () => {
    const topics = times(20, String);

    expect(mergeJokeEdits({ topics }, { topics: ['Pets'] })).toMatchObject([{ topics }]);
  });
});

describe('rule 3: a set list’s items', () => {
  it.each([
    ['keep the later order, with the other side’s additions and removals', 'CBA', 'DAC', 'CAD'],
    ['keep the earlier order if only that side changed them', 'ABC', 'DCBA', 'DCBA'],
  ])('%s', (_name, laterIds, earlierIds, expectedIds) => {
    const jokes = buildJokes('ABCD');

    const { setLists } = runMerge({
      base: { jokes, setLists: [buildSetList('ABC')] },
      local: { jokes, setLists: [buildSetList(laterIds, { updatedAt: DAY_3 })] },
      remote: { jokes, setLists: [buildSetList(earlierIds, { updatedAt: DAY_2 })] },
    });

    expect(setLists[0].items.map((item) => item.jokeId).join('')).toBe(expectedIds);
  });
});

describe('rule 3: a show', () => {
  it('gains the lines of the other notes that it lacks', () => {
    const { shows } = runMerge({
      base: { shows: [buildShow({ notes: 'Base' })] },
      local: { shows: [buildShow({ notes: 'Base\nLocal', updatedAt: DAY_3 })] },
      remote: { shows: [buildShow({ notes: 'Remote\nBase', updatedAt: DAY_2 })] },
    });

    expect(shows).toMatchObject([{ notes: 'Base\nLocal\nRemote' }]);
  });

  it.each([
    ['the base has', [buildPerformedJoke('A')]],
    ['both sides added', []],
  ])('merges the rating and the start time of a joke that %s', (_name, performedJokes) => {
    const { shows } = runMerge({
      base: { shows: [buildShow({ performedJokes })] },
      local: { shows: [buildShow({ performedJokes: [buildPerformedJoke('A', { startSec: 30 })] })] },
      remote: { shows: [buildShow({ performedJokes: [buildPerformedJoke('A', { rating: 'high' })] })] },
    });

    expect(shows).toMatchObject([{ performedJokes: [{ startSec: 30, rating: 'high' }] }]);
  });
});
