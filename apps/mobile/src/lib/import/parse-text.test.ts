import { parseText, type TextSplitMode } from './parse-text';

function parseTitlesAndNotes(text: string, mode: TextSplitMode) {
  return parseText(text, mode).jokes.map(({ joke }) => [joke.title, joke.notes]);
}

it.each([
  ['one blank line', 'Gym\nJanuary\n\nToast'],
  ['CRLF', 'Gym\r\nJanuary\r\n\r\nToast\r\n'],
  ['Unicode line separators', 'Gym\u2028January\u2029\u2029Toast'],
  ['extra whitespace', '\n Gym \nJanuary  \n \u00a0\n\nToast'],
  ['a separator line', 'Gym\nJanuary\n\n---\n\nToast'],
  ['Markdown headings', '# Gym\n\nJanuary\n\n## Toast'],
  ['bold titles', '**Gym**\nJanuary\n\n**Toast**'],
])('splits text with %s at blank lines', (_description, text) => {
  expect(parseTitlesAndNotes(text, 'blankLines')).toEqual([
    ['Gym', 'January'],
    ['Toast', ''],
  ]);
});

it.each([
  ['headings', '# Gym\n\nJanuary\n\n#fitness\n## Toast'],
  ['underlined headings', 'Gym\n===\nJanuary\n\n#fitness\n\nToast\n-----'],
  ['hyphens', 'Gym\nJanuary\n\n#fitness\n---\nToast'],
  ['asterisks', 'Gym\nJanuary\n\n#fitness\n\n* * *\n\nToast'],
  ['the dashes that a phone keyboard substitutes', 'Gym\nJanuary\n\n#fitness\n—-\nToast'],
])('splits at %s, keeping paragraphs together', (_description, text) => {
  expect(parseTitlesAndNotes(text, 'headings')).toEqual([
    ['Gym', 'January\n\n#fitness'],
    ['Toast', ''],
  ]);
});

it('removes list markers from titles when it splits at every line', () => {
  const titles = parseTitlesAndNotes('- Gym\n\n2. Toast\n- [ ] Dogs\n3.5 stars', 'lines').map(([title]) => title);

  expect(titles).toEqual(['Gym', 'Toast', 'Dogs', '3.5 stars']);
});

it.each(['Gym (2:30)', 'Gym [02:30]', 'Gym - 2:30', 'Gym — 2.5 min', '1. **Gym** (2,5 Minutes)', '**Gym (2:30)**'])(
  'reads the duration at the end of the first line %j',
  (line) => {
    expect(parseText(line, 'lines').jokes).toMatchObject([{ joke: { title: 'Gym', durationSec: 150 } }]);
  },
);

it.each(['Train at 2:30', 'Growing up (90s)', 'Smoke alarm (3:00 AM)', 'Gym (2)', '(2:30)'])(
  'keeps the first line %j whole as the title',
  (title) => {
    expect(parseText(title, 'lines').jokes).toMatchObject([{ joke: { title, durationSec: 0 } }]);
  },
);

it('reads a whole file as one joke', () => {
  expect(parseTitlesAndNotes('\nGym\n\n- January\n---\n# Tag\n', 'files')).toEqual([['Gym', '- January\n---\n# Tag']]);
});

it('moves front matter to the end of the notes', () => {
  expect(parseTitlesAndNotes('---\ntags: health\n---\n# Gym\nJanuary\n', 'files')).toEqual([
    ['Gym', 'January\n\ntags: health'],
  ]);
});

it('keeps a first line of 201 characters whole in the notes', () => {
  const firstLine = 'a'.repeat(201);

  expect(parseText(`\n${firstLine}\nTag`, 'files').jokes).toMatchObject([
    {
      joke: { title: `${'a'.repeat(199)}…`, notes: `${firstLine}\nTag` },
      location: 'Line 2',
      problems: ['The title is shortened, and kept whole in the notes.'],
    },
  ]);
});

it('accepts a title of 200 emoji unchanged', () => {
  expect(parseTitlesAndNotes('🎤'.repeat(200), 'files')).toEqual([['🎤'.repeat(200), '']]);
});

it.each([
  [20_000, true],
  [20_001, false],
])('gives notes of %d characters isValid %s', (length, isValid) => {
  expect(parseText(`Gym\n${'a'.repeat(length)}`, 'files').jokes).toMatchObject([{ isValid }]);
});
