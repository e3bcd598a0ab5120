import { calculateBarHeights } from './waveform-bars';

it('averages the levels of each bar', () => {
  expect(calculateBarHeights([0, 0, 0, 1, 1, 1], 3)).toEqual([0, 0.5, 1]);
});

it('repeats levels if there are more bars than levels', () => {
  expect(calculateBarHeights([0, 1], 4)).toEqual([0, 0, 1, 1]);
});

it('scales a quiet recording to full height', () => {
  expect(calculateBarHeights([0.125, 0.25], 2)).toEqual([0, 1]);
});

it.each([{ levels: [] }, { levels: [0.5, 0.5] }])('gives heights of 0 for $levels', ({ levels }) => {
  expect(calculateBarHeights(levels, 2)).toEqual([0, 0]);
});
