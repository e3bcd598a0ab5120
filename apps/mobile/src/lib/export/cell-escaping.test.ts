import { escapeCell, unescapeCell } from './cell-escaping';

it.each([
  '=1+1',
  '+1 for the wedding',
  '- tag',
  '@mom',
  '\t=A1',
  '=A1\nB',
  '007',
  '9/11',
  '2:30',
  'May 5',
  '1e5',
  'TRUE',
  "'=A1",
])('prefixes an apostrophe to %j', (text) => {
  expect(escapeCell(text)).toBe(`'${text}`);
});

it.each(['Airport bit', '5 stars', 'May', "'Tis the season", ''])('leaves %j unescaped', (text) => {
  expect(escapeCell(text)).toBe(text);
});

it('keeps an apostrophe that is not an escape', () => {
  expect(unescapeCell("'Tis the season")).toBe("'Tis the season");
});
