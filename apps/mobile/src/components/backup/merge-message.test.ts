import { describeMerge } from './merge-message';

const EMPTY_SUMMARY = { jokeCount: 0, setListCount: 0, showCount: 0, deletionCount: 0, conflictCopies: [] };

function buildCopies(titles: string) {
  return [...titles].map((originalTitle) => ({ id: originalTitle, originalTitle }));
}

it.each([
  [{}, ''],
  [{ showCount: 1 }, 'From your other device: 1 show.'],
  [{ jokeCount: 2, setListCount: 1, deletionCount: 3 }, 'From your other device: 2 bits, 1 set list and 3 deletions.'],
  [{ conflictCopies: buildCopies('AB') }, 'Kept both versions of “A” and “B”.'],
  [{ conflictCopies: buildCopies('ABCDE') }, 'Kept both versions of “A”, “B”, “C” and 2 more, marked “other version”.'],
])('describes %j as %j', (summary, expectedMessage) => {
  expect(describeMerge({ ...EMPTY_SUMMARY, ...summary })).toBe(expectedMessage);
});
