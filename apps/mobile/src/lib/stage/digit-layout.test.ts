import { calculateDigitFontSize } from './digit-layout';

it.each([
  ['0:00', 171],
  ['1:11', 171],
  ['10:00', 132],
  ['1:00:00', 100],
])('fits %s in a width of 360 at font size %i', (durationText, expected) => {
  expect(calculateDigitFontSize(durationText, { width: 360, height: 600 })).toBe(expected);
});

it('limits the font size by the height of wide bounds', () => {
  expect(calculateDigitFontSize('0:00', { width: 700, height: 200 })).toBe(250);
});
