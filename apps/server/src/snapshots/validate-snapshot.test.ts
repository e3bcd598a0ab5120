import { expect, it } from 'vitest';

import { validateSnapshot } from './validate-snapshot';
import { buildJoke, buildShow, buildSnapshotJson, RECORD_ID } from '../../test/builders';

const item = { id: RECORD_ID, setListId: RECORD_ID, jokeId: RECORD_ID, position: 0 };

it.each([
  ['truncated JSON', buildSnapshotJson().slice(0, -1), 'The body is not valid JSON'],
  ['Latin-1 text', Buffer.from('"é"', 'latin1'), 'The body is not valid UTF-8'],
  ['null', 'null', 'body: Invalid input: expected object, received null'],
])('refuses %s', (_description, body, expectedMessage) => {
  expect(() => validateSnapshot(Buffer.from(body))).toThrow(expectedMessage);
});

it.each([
  ['schemaVersion 0', { schemaVersion: 0 }, 'body.schemaVersion: Too small'],
  ['a newer schemaVersion with no deviceId', { schemaVersion: 2, deviceId: undefined }, 'body.deviceId: Invalid input'],
  ['no shows', { shows: undefined }, 'body.shows: Invalid input: expected array'],
  ['an empty title', { jokes: [buildJoke({ title: '' })] }, 'body.jokes[0].title: A title is required.'],
  ['a numeric topic', { jokes: [buildJoke({ topics: ['Travel', 1] })] }, 'body.jokes[0].topics[1]: Invalid input'],
  ['a repeated id', { jokes: [buildJoke(), buildJoke()] }, `jokes.id ${RECORD_ID} is repeated`],
  ['an item without its set list', { items: [item] }, `items.setListId ${RECORD_ID} refers to a missing record`],
  ['an audio field', { shows: [buildShow({ audioUri: 'show.m4a' })] }, 'body.shows[0].audioUri: Invalid input'],
  ['a million invalid jokes', { jokes: Array(1_000_000).fill({}) }, 'body.jokes[0].title: Invalid input'],
])('names the cause in a Snapshot with %s', (_description, overrides, expectedMessage) => {
  expect(() => validateSnapshot(Buffer.from(buildSnapshotJson(overrides)))).toThrow(expectedMessage);
});
