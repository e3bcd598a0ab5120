import { parseCsvJokes, previewFiles, previewText } from '@test/import-builders';

const HEADER = 'Title,Notes,Status,Duration,Topics';
const FIRST_ROW = 'Airport bit,"Shoes off\nBelt too",solid,2:30,travel';
const SECOND_ROW = 'Smoke alarm,Only toast,working,0:45,';
const CLEAN_CSV = [HEADER, FIRST_ROW, SECOND_ROW].join('\n');

const EXPECTED_JOKES = [
  { title: 'Airport bit', notes: 'Shoes off\nBelt too', status: 'solid', durationSec: 150, topics: ['travel'] },
  { title: 'Smoke alarm', notes: 'Only toast', status: 'working', durationSec: 45, topics: [] },
];

it.each([
  ['commas', CLEAN_CSV],
  ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['spaces around the delimiter', CLEAN_CSV.replaceAll(',', ' , ')],
  ['a byte order mark', `\ufeff${CLEAN_CSV}`],
  ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['CR', CLEAN_CSV.replaceAll('\n', '\r')],
  ['mixed line endings', `${HEADER}\r\n${FIRST_ROW}\n${SECOND_ROW}\r`],
  ['empty rows', `\n${HEADER}\n,,,,\n${FIRST_ROW}\n  \n${SECOND_ROW}\n\n`],
  ['an empty first column', `,${HEADER}\n,${FIRST_ROW}\n,${SECOND_ROW}`],
  ['a title row above the header', `Jokes,,,,\n${CLEAN_CSV}`],
  ['"TITLE " as a header', CLEAN_CSV.replace('Title', 'TITLE ')],
  ['a sep= line', `sep=;\r\n${CLEAN_CSV.replaceAll(',', ';')}`],
  ['a repeated header', [HEADER, FIRST_ROW, HEADER, SECOND_ROW].join('\n')],
  ['a row of units', [HEADER, ',,,mm:ss,-', FIRST_ROW, SECOND_ROW].join('\n')],
  ['a total', `${CLEAN_CSV}\nTotal,,,3:15,`],
  ['a Markdown code fence', `\`\`\`csv\n${CLEAN_CSV}\n\`\`\`\n`],
])('reads a file with %s', async (_description, csv) => {
  expect(await parseCsvJokes(csv)).toEqual(EXPECTED_JOKES);
});

it.each([
  'Name,Text,Status,Length,Tags',
  'Bit,Body,Status,Time,Category',
  'Joke,Note,Status,Bit length (m:ss),Topic',
  'Joke title,Joke,Status,Runtime,Categories',
])('matches the header %s', async (header) => {
  expect(await parseCsvJokes(CLEAN_CSV.replace(HEADER, header))).toEqual(EXPECTED_JOKES);
});

it.each([
  ['no header', 'Time,Flies,solid\nGym,January,wip', 'Time', 'Flies\nsolid'],
  ['no header and semicolons', 'Gym;January, only\nToast;Burnt', 'Gym', 'January, only'],
  ['one column', 'Title\nGym', 'Gym', ''],
  ['an unknown column', 'Venue,Title,Notes\nCellar,Gym,January', 'Gym', 'January\nVenue: Cellar'],
  ['a cell beyond the header', 'Title,Notes\nGym,January,only', 'Gym', 'January\nonly'],
  ['no title column', '#,Premise,Status\n1,Gym,solid', 'Gym', '#: 1'],
  ['an empty title', 'Title,Notes\n,January only', 'January only', 'January only'],
  ['a title of two lines', 'Title,Notes\n"Gym\nagain",January', 'Gym', 'Gym\nagain\nJanuary'],
  ['a joke titled Total', 'Title,Notes\nTotal,Recall', 'Total', 'Recall'],
])('finds the title and notes in a table with %s', async (_description, csv, title, notes) => {
  expect((await parseCsvJokes(csv))[0]).toMatchObject({ title, notes });
});

it.each([
  ['SOLID', 'solid'],
  [' solid', 'solid'],
  ['wip', 'working'],
  ['', 'working'],
])('reads the status "%s" as %s', (cell, status) => {
  expect(previewText(`Title,Status\nGym,"${cell}"`).candidates).toMatchObject([{ joke: { status }, problems: [] }]);
});

it('splits topics and drops those that differ only in case', async () => {
  expect(await parseCsvJokes('Title,Tags\nGym,"health; Money, HEALTH,"')).toMatchObject([
    { topics: ['health', 'Money'] },
  ]);
});

it.each([
  ['Length', 'ages', '“ages” isn’t a length like 2:30, so it’s kept in the notes.'],
  ['Length', '100:00', '“100:00” is over 99:59, so it’s kept in the notes.'],
  ['Status', 'killer', '“killer” isn’t Solid or Working, so it’s kept in the notes.'],
  ['Tags', 'x'.repeat(41), expect.stringContaining('doesn’t fit in 20 topics of 40 characters')],
])('keeps the %s cell %s in the notes, with its row and cause', (header, cell, problem) => {
  expect(previewText(`Title,${header}\n\nGym,${cell}`).candidates).toMatchObject([
    { joke: { notes: `${header}: ${cell}` }, location: 'Row 3', problems: [problem] },
  ]);
});

it('names each row that it skips', () => {
  expect(previewText(`My bits\n${CLEAN_CSV}\nTotal,,,3:15,`).notices).toEqual([
    'Row 1: “My bits” isn’t a bit, so it’s left out.',
    'Row 5: “Total 3:15” isn’t a bit, so it’s left out.',
  ]);
});

it('takes the unit from a row of units', async () => {
  expect(await parseCsvJokes('Title,Length\n,min\nGym,3')).toMatchObject([{ durationSec: 180 }]);
});

it('reports the first duration that has no unit', () => {
  expect(previewText('Title,Length\nGym,1:00\nToast,3\nDogs,4').ambiguousDuration).toBe('3');
});

it.each([
  ['minutes', 180],
  ['seconds', 3],
] as const)('applies the selected unit %s', (durationUnit, durationSec) => {
  expect(previewText('Title,Length\nGym,3', { durationUnit }).candidates).toMatchObject([{ joke: { durationSec } }]);
});

it('refuses a table with an unclosed quote, naming the file and row', async () => {
  await expect(
    previewFiles({ 'a.txt': 'Dogs', 'b.csv': 'Title,Notes\nGym,"January\nToast,Burnt' }),
  ).rejects.toMatchObject({
    title: 'b.csv · Row 2 can’t be read',
  });
});
