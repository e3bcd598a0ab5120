import { readSnapshotFixture } from '@test/snapshot-fixture';

import { areRecordsEqual, normalizeRecords } from './snapshot-records';

it('ignores array order when comparing records', () => {
  const snapshot = readSnapshotFixture();
  snapshot.jokes.reverse();

  expect(areRecordsEqual(snapshot, readSnapshotFixture())).toBe(true);
});

it('detects a changed field when comparing records', () => {
  const snapshot = readSnapshotFixture();
  snapshot.performedJokes[0].rating = 'low';

  expect(areRecordsEqual(snapshot, readSnapshotFixture())).toBe(false);
});

it('renumbers the live jokes from 0', () => {
  const snapshot = readSnapshotFixture();
  snapshot.jokes[0].sortIndex = 70;

  expect(normalizeRecords(snapshot).jokes.slice(0, 2)).toMatchObject([
    { title: 'Café order ☕', sortIndex: 0 },
    { title: 'Airport bit', sortIndex: 1 },
  ]);
});

it('closes the gap that the item of a deleted joke leaves', () => {
  const snapshot = readSnapshotFixture();
  snapshot.jokes[1].deletedAt = snapshot.exportedAt;

  expect(normalizeRecords(snapshot).items).toEqual([{ ...snapshot.items[1], position: 0 }, snapshot.items[2]]);
});
