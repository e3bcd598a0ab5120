import type { JokeInput, JokeStatus } from '@setlight/schema';

import type { SampleLibrary } from './sample-library';

const AIRPORT_NOTES = `TSA took my yogurt. It is a liquid when they want it to be.

I said, “What if I freeze it?” He said, “Then it’s a weapon.”

Act-out: eating 500 grams of peach yogurt while holding eye contact.

Tag: he asked if I was done with the spoon.`;

const JOKE_ROWS: [title: string, status: JokeStatus, durationSec: number, topics: string[], notes: string][] = [
  ['Airport bit', 'solid', 150, ['Travel', 'Clean'], AIRPORT_NOTES],
  ['Landlord’s nephew', 'solid', 105, ['Home'], 'He is not a plumber. He has seen a pipe.'],
  ['Self-checkout', 'working', 50, ['Work', 'Clean'], 'Six years here and no staff party.'],
  ['Dad learns voice texting', 'solid', 135, ['Family', 'Clean'], 'Every message ends with “is it off”.'],
  ['Gym cancellation', 'working', 80, [], 'My divorce took fewer signatures.'],
  ['Dog DNA test', 'working', 0, ['Family'], 'We paid $200 to learn he is “dog”.'],
  ['Destination wedding', 'solid', 190, ['Travel'], 'An invoice with calligraphy.'],
  ['Smoke alarm at 3 a.m.', 'solid', 65, ['Home'], 'Never once has that battery died at lunch.'],
  ['Group chat', 'working', 95, [], 'Eleven adults, no plan since March.'],
  ['Jury duty', 'solid', 145, ['Work'], 'Twelve people who could not get out of it.'],
  ['Air fryer people', 'working', 45, ['Home'], 'It is a small oven with a publicist.'],
  ['Password rules', 'solid', 70, ['Work', 'Clean'], 'Must contain a number and a regret.'],
  ['Camping', 'working', 110, ['Travel'], 'I paid to be locked out.'],
  ['Dentist small talk', 'solid', 85, ['Clean'], 'Both hands in, then he asks about my summer.'],
];

const jokes: JokeInput[] = JOKE_ROWS.map(([title, status, durationSec, topics, notes]) => ({
  title,
  status,
  durationSec,
  topics,
  notes,
}));

const LAUGH_CELLAR = { venueName: 'Laugh Cellar', city: 'Red Deer', state: 'AB', startHour: 21.5 };
const BACK_ROOM = { venueName: 'The Back Room', city: 'Calgary', state: 'AB', startHour: 21 };
const CORNER_TAP = { venueName: 'Corner Tap', city: 'Edmonton', state: 'AB', startHour: 20 };
const LEGION_HALL = { venueName: 'Legion Hall', city: 'Lacombe', state: 'AB', startHour: 19.5 };

export const typicalLibrary: SampleLibrary = {
  jokes,
  setLists: [
    { name: 'Tight five', targetLengthSec: 300, jokeIndexes: [0, 3] },
    { name: 'Club ten', targetLengthSec: 600, jokeIndexes: [0, 1, 2, 5, 3, 7, 4] },
    { name: 'New stuff', targetLengthSec: 300, jokeIndexes: [2, 4, 8, 1] },
    { name: 'Corporate', targetLengthSec: 900, jokeIndexes: [3, 6, 11, 9] },
    { name: 'Holiday party', targetLengthSec: null, jokeIndexes: [0, 3, 6, 13], isDeleted: true },
  ],
  shows: [
    { ...LAUGH_CELLAR, daysAgo: -6, setListIndex: 2 },
    {
      ...LAUGH_CELLAR,
      daysAgo: 1,
      setListIndex: 1,
      durationSec: 612,
      hasRecording: true,
      notes: 'Birthday table up front. Slow down before the spoon tag.',
      ratings: ['high', 'high', 'low', 'medium'],
    },
    {
      ...BACK_ROOM,
      daysAgo: 3,
      setListIndex: 2,
      durationSec: 344,
      hasRecording: true,
      ratings: ['medium', 'high', 'low', 'high'],
    },
    { ...CORNER_TAP, daysAgo: 6, setListIndex: 0, durationSec: 291, ratings: ['high', 'medium'] },
    { ...LAUGH_CELLAR, daysAgo: 9, setListIndex: 0, durationSec: 298, hasRecording: true, ratings: ['high', 'high'] },
    { ...LEGION_HALL, daysAgo: 21, setListIndex: 4, durationSec: 625, ratings: ['medium', 'high', 'medium'] },
    { ...BACK_ROOM, daysAgo: 24, setListIndex: 1, durationSec: 668, hasRecording: true, ratings: ['low', 'medium'] },
    { ...CORNER_TAP, daysAgo: 41 },
  ],
};
