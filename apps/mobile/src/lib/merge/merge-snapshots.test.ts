import {
  buildJoke,
  buildJokes,
  buildPerformedJoke,
  buildSetList,
  buildShow,
  DAY_2,
  DAY_3,
  DELETED,
  runMerge,
} from '@test/merge-builders';

describe('rule 1: a record that one side lacks', () => {
  it('is kept if it is new', () => {
    const { jokes } = runMerge({ local: { jokes: buildJokes('A') }, remote: { jokes: buildJokes('B') } });

    expect(jokes).toMatchObject([{ id: 'A' }, { id: 'B' }]);
  });

  it.each(['local', 'remote'])('is removed if the %s side has it unedited', (side) => {
    const { jokes } = runMerge({ base: { jokes: buildJokes('AB') }, [side]: { jokes: buildJokes('BA') } });

    expect(jokes).toEqual([]);
  });

  it.each(['local', 'remote'])('is kept if the %s side edited it', (side) => {
    const { jokes } = runMerge({
      base: { jokes: [buildJoke('A')] },
      [side]: { jokes: [buildJoke('A', { notes: 'Edited' })] },
    });

    expect(jokes).toMatchObject([{ notes: 'Edited' }]);
  });

  it('is kept if it has a recording', () => {
    const records = { shows: [buildShow()] };

    const { shows } = runMerge({ base: records, local: records, recordedShowIds: ['show'] });

    expect(shows).toMatchObject([{ id: 'show', deletedAt: null }]);
  });
});

describe('rule 2: a field that one side changed', () => {
  const sides = {
    base: { jokes: [buildJoke('A')] },
    local: { jokes: [buildJoke('A', { status: 'solid', updatedAt: DAY_3 })] },
    remote: { jokes: [buildJoke('A', { notes: 'Remote', updatedAt: DAY_2 })] },
  };

  it('takes that side’s value', () => {
    expect(runMerge(sides).jokes).toMatchObject([{ status: 'solid', notes: 'Remote' }]);
  });

  it('leaves the record with the later updatedAt', () => {
    expect(runMerge(sides).jokes).toMatchObject([{ updatedAt: DAY_3 }]);
  });
});

describe('rule 4: a deletion', () => {
  it('loses to an earlier edit', () => {
    const { jokes } = runMerge({
      base: { jokes: [buildJoke('A')] },
      local: { jokes: [buildJoke('A', { notes: 'Edited', updatedAt: DAY_2 })] },
      remote: { jokes: [buildJoke('A', DELETED)] },
    });

    expect(jokes).toMatchObject([{ notes: 'Edited', deletedAt: null }]);
  });

  it('that loses leaves the joke in its set lists', () => {
    const { setLists } = runMerge({
      base: { jokes: buildJokes('AB'), setLists: [buildSetList('AB')] },
      local: { jokes: [buildJoke('A', { notes: 'Edited' }), buildJoke('B')], setLists: [buildSetList('AB')] },
      remote: { jokes: [buildJoke('A', DELETED), buildJoke('B')], setLists: [buildSetList('B', { updatedAt: DAY_3 })] },
    });

    expect(setLists).toMatchObject([{ items: [{ jokeId: 'A' }, { jokeId: 'B' }] }]);
  });

  it.each([
    ['updatedAt', { updatedAt: DAY_2, performedJokes: [buildPerformedJoke('A')] }],
    ['the stored title of a purged joke', { performedJokes: [buildPerformedJoke('A', { title: 'Renamed' })] }],
  ])('wins over a change of only %s', (_name, changes) => {
    const show = buildShow({ performedJokes: [buildPerformedJoke('A')] });

    const { shows } = runMerge({
      base: { shows: [show] },
      local: { shows: [buildShow(changes)] },
      remote: { shows: [{ ...show, ...DELETED }] },
    });

    expect(shows).toMatchObject([{ deletedAt: DAY_3 }]);
  });

  it('of a set list wins over the deletion of one of its jokes', () => {
    const { setLists } = runMerge({
      base: { jokes: [buildJoke('A')], setLists: [buildSetList('A')] },
      local: { jokes: [buildJoke('A', DELETED)], setLists: [buildSetList('', { updatedAt: DAY_3 })] },
      remote: { jokes: [buildJoke('A')], setLists: [buildSetList('A', DELETED)] },
    });

    expect(setLists).toMatchObject([{ deletedAt: DAY_3 }]);
  });

  it('of a performed joke loses to its rating', () => {
    const { shows } = runMerge({
      base: { shows: [buildShow({ performedJokes: [buildPerformedJoke('A')] })] },
      local: { shows: [buildShow({ performedJokes: [buildPerformedJoke('A', { rating: 'high' })] })] },
      remote: { shows: [buildShow({ updatedAt: DAY_3 })] },
    });

    expect(shows).toMatchObject([{ performedJokes: [{ rating: 'high' }] }]);
  });
});

describe('rule 5: the order', () => {
  it.each([
    ['is the remote one after a remote reorder', 'LABC', 'CBA', 'LCBA'],
    ['is the local one after a local reorder', 'BAC', 'CRBA', 'RBAC'],
    ['is the local one if the remote one is unchanged', 'ABLC', 'ABC', 'ABLC'],
  ])('%s', (_name, localIds, remoteIds, expectedIds) => {
    const { jokes } = runMerge({
      base: { jokes: buildJokes('ABC') },
      local: { jokes: buildJokes(localIds) },
      remote: { jokes: buildJokes(remoteIds) },
    });

    expect(jokes.map((joke) => joke.id).join('')).toBe(expectedIds);
  });
});

describe('rule 6: a joke that one side deleted and the other added to a set list', () => {
  const sides = {
    base: { jokes: buildJokes('AB'), setLists: [buildSetList('B')] },
    local: { jokes: buildJokes('AB'), setLists: [buildSetList('AB')] },
    remote: { jokes: [buildJoke('A', DELETED), buildJoke('B')], setLists: [buildSetList('B')] },
  };

  it('leaves no item and no gap in the positions', () => {
    expect(runMerge(sides).setLists).toMatchObject([{ items: [{ jokeId: 'B', position: 0 }] }]);
  });

  it('leaves no gap in the sort indexes', () => {
    expect(runMerge(sides).jokes[0]).toMatchObject({ id: 'B', sortIndex: 0 });
  });
});

it('summarizes only what the remote side changed', () => {
  const { summary } = runMerge({
    base: { jokes: buildJokes('AB') },
    local: { jokes: buildJokes('LAB') },
    remote: { jokes: [buildJoke('R'), buildJoke('A', { notes: 'Edited' })], shows: [buildShow()] },
  });

  expect(summary).toEqual({ jokeCount: 2, setListCount: 0, showCount: 1, deletionCount: 1, conflictCopies: [] });
});
