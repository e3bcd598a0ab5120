import { snapshotSchema } from './snapshot';

const TIMESTAMP = '2027-01-07T21:30:00.000Z';
const [JOKE_ID, SET_LIST_ID, ITEM_ID, SHOW_ID, DEVICE_ID, OTHER_ID] = [1, 2, 3, 4, 5, 6].map(
  (digit) => `00000000-0000-4000-8000-00000000000${digit}`,
);

const timestamps = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
const joke = { ...timestamps, id: JOKE_ID, title: 'Airport', notes: '', status: 'solid', durationSec: 1, sortIndex: 0 };
const setList = { ...timestamps, id: SET_LIST_ID, name: 'Tight five', lengthMode: 'auto', sortIndex: 0 };
const item = { id: ITEM_ID, setListId: SET_LIST_ID, jokeId: JOKE_ID, position: 0 };
const show = { ...timestamps, id: SHOW_ID, performedAt: TIMESTAMP, venueName: 'Tap', city: '', state: '', notes: '' };
const performedJoke = { id: OTHER_ID, showId: SHOW_ID, jokeId: JOKE_ID, title: 'Airport', position: 0 };

function buildSnapshot(overrides = {}) {
  const header = { schemaVersion: 1, exportedAt: TIMESTAMP, deviceId: DEVICE_ID };
  return { ...header, jokes: [joke], setLists: [setList], items: [item], shows: [show], ...overrides };
}

it('defaults the optional fields that a Snapshot omits', () => {
  expect(snapshotSchema.parse(buildSnapshot())).toMatchObject({
    jokes: [{ topics: [], deletedAt: null }],
    setLists: [{ manualLengthSec: null, targetLengthSec: null }],
    shows: [{ setListId: null, durationSec: null, audioUri: null }],
    performedJokes: [],
    baseRevisions: [],
  });
});

it('converts a timestamp with an offset to UTC', () => {
  expect(snapshotSchema.parse(buildSnapshot({ exportedAt: '2027-01-07T14:30:00-07:00' })).exportedAt).toBe(TIMESTAMP);
});

it.each([
  ['a title of 200 emoji', { jokes: [{ ...joke, title: '🎤'.repeat(200) }] }],
  ['a show whose set list is purged', { shows: [{ ...show, setListId: OTHER_ID }] }],
  ['a performed joke whose joke is purged', { performedJokes: [{ ...performedJoke, jokeId: OTHER_ID }] }],
])('accepts %s', (_description, overrides) => {
  expect(snapshotSchema.safeParse(buildSnapshot(overrides)).error).toBeUndefined();
});

it.each([
  ['an empty title', { jokes: [{ ...joke, title: '' }] }],
  ['a title of 201 characters', { jokes: [{ ...joke, title: 'a'.repeat(201) }] }],
  ['notes of 20,001 characters', { jokes: [{ ...joke, notes: 'a'.repeat(20_001) }] }],
  ['a joke duration of 100:00', { jokes: [{ ...joke, durationSec: 6000 }] }],
  ['topics that differ only in case', { jokes: [{ ...joke, topics: ['Travel', 'travel'] }] }],
  ['a repeated id', { jokes: [joke, joke] }],
  ['a joke twice in one set list', { items: [item, { ...item, id: OTHER_ID, position: 1 }] }],
  ['an item without its joke', { jokes: [] }],
  ['an item without its set list', { setLists: [] }],
  ['a performed joke without its show', { shows: [], performedJokes: [performedJoke] }],
  ['an audio path', { shows: [{ ...show, audioUri: 'recordings/show.m4a' }] }],
  ['a date that does not exist', { exportedAt: '2027-02-30T00:00:00Z' }],
])('rejects %s', (_description, overrides) => {
  expect(snapshotSchema.safeParse(buildSnapshot(overrides)).success).toBe(false);
});
