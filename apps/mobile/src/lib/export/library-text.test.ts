import { buildJokeInput, buildSetListInput } from '@test/builders';

import { formatLibraryText } from './library-text';

it('lists the set lists, then the jokes', () => {
  const timedJoke = buildJokeInput({
    status: 'solid',
    durationSec: 150,
    topics: ['travel', 'TSA'],
    notes: 'Shoes off.',
  });
  const untimedJoke = buildJokeInput({ title: 'Gym', durationSec: 0 });
  const setLists = [
    { ...buildSetListInput({ targetLengthSec: 300 }), jokes: [untimedJoke, timedJoke] },
    { ...buildSetListInput({ name: 'Crowd work', lengthMode: 'manual', manualLengthSec: 3600 }), jokes: [] },
  ];

  const text = formatLibraryText({ exportedAt: '2027-01-07T12:00:00', jokes: [timedJoke, untimedJoke], setLists });

  expect(text).toBe(`2 bits and 2 set lists, exported from Setlight on January 7, 2027.


SET LISTS
========================

Tight five
2 bits · 2:30 · target 5:00

1. Gym (untimed)
2. Airport bit (2:30)

------------------------

Crowd work
0 bits · 1:00:00


JOKES
========================

Airport bit
Solid · 2:30 · travel, TSA

Shoes off.

------------------------

Gym
Working · untimed
`);
});
