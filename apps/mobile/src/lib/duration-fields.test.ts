import { MAX_JOKE_DURATION_SEC, MAX_SET_LENGTH_SEC } from '@setlight/schema';

import { joinDurationFields, splitDuration } from './duration-fields';

function buildFields(texts: string[], maxSec: number) {
  return splitDuration(0, maxSec).map((field, index) => ({ ...field, text: texts[index] }));
}

it.each([
  [0, MAX_JOKE_DURATION_SEC, ['0', '0']],
  [150, MAX_JOKE_DURATION_SEC, ['2', '30']],
  [5999, MAX_JOKE_DURATION_SEC, ['99', '59']],
  [3600, MAX_SET_LENGTH_SEC, ['1', '0', '0']],
  [40_000, MAX_SET_LENGTH_SEC, ['9', '59', '59']],
])('splits %i s with maxSec %i into %j', (durationSec, maxSec, expected) => {
  expect(splitDuration(durationSec, maxSec).map((field) => field.text)).toEqual(expected);
});

it.each([
  [['2', '30'], MAX_JOKE_DURATION_SEC, 150],
  [['', '05'], MAX_JOKE_DURATION_SEC, 5],
  [[' 99 ', '59'], MAX_JOKE_DURATION_SEC, 5999],
  [['9', '59', '59'], MAX_SET_LENGTH_SEC, 35_999],
])('joins %j with maxSec %i into %i s', (texts, maxSec, expected) => {
  expect(joinDurationFields(buildFields(texts, maxSec))).toBe(expected);
});

it.each([
  ['100', '0'],
  ['0', '60'],
  ['-1', '0'],
  ['1.5', '0'],
  ['1e1', '0'],
  ['two', '0'],
])('rejects %j minutes with %j seconds', (minutes, seconds) => {
  expect(joinDurationFields(buildFields([minutes, seconds], MAX_JOKE_DURATION_SEC))).toBeNull();
});
