import { inferColumnUnits, parseDurationCell } from './duration-cell';

function parseColumn(header: string, cells: string[]) {
  const units = inferColumnUnits(header, cells);
  return cells.map((cell) => parseDurationCell(cell, units));
}

it.each([
  '2:30',
  '02:30',
  '0:02:30',
  '2m30s',
  '2.5 min',
  '2,5 min',
  '150s',
  '2 Minutes 30 Seconds',
  '2’30”',
  '2m30',
  '~2:30',
  '2:30 min',
  '２:３０',
])('reads the typed duration %s as 150 seconds', (cell) => {
  expect(parseColumn('Length', [cell])).toEqual([150]);
});

it.each([
  ['2:30:00', 150],
  ['02:30:00 AM', 150],
  ['2:30 AM', 150],
  ['12:02:30 AM', 150],
  ['02:30.0', 150],
  ['1:15:00 PM', 795],
  ['12:10:00 PM', 730],
  ['25:30:00', 1530],
])('reads the spreadsheet time %s as %d seconds', (cell, expectedSec) => {
  expect(parseColumn('Length', [cell])).toEqual([expectedSec]);
});

it.each([
  ['Duration (seconds)', '150', 150],
  ['Length (s)', '150.0', 150],
  ['duration_sec', '1.50E+02', 150],
  ['Seconds', '1,200', 1200],
  ['Seconds', '1.200', 1200],
  ['Seconds', '1 200', 1200],
  ['Time in minutes', '3', 180],
  ['Mins', '2.500', 150],
  ['Length', '0', 0],
])('under the header %s reads %s as %d seconds', (header, cell, expectedSec) => {
  expect(parseColumn(header, [cell])).toEqual([expectedSec]);
});

it.each(['3', '0:45:00'])('reports %s alone as ambiguous', (cell) => {
  expect(parseColumn('Length', [cell])).toEqual(['ambiguous']);
});

it('reads 0:45:00 as seconds in a column that a spreadsheet rewrote', () => {
  expect(parseColumn('Length', ['0:45:00', '2:30:00'])).toEqual([45, 150]);
});

it('reads whole minutes literally in a column of h:mm:ss', () => {
  expect(parseColumn('Length', ['0:03:00', '1:05:00', '0:02:30'])).toEqual([180, 3900, 150]);
});

it.each(['ages', '2:75', '-3', '2-3 min', '#DIV/0!', 'NaN', '9'.repeat(100)])('reports %s as invalid', (cell) => {
  expect(parseColumn('Minutes', [cell])).toEqual(['invalid']);
});
