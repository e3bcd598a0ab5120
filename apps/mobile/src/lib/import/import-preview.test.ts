import { previewFiles, previewText } from '@test/import-builders';

import type { ImportPreview } from './import-preview';

function getTitlesAndNotes({ candidates }: ImportPreview) {
  return candidates.map(({ joke }) => [joke.title, joke.notes]);
}

it('splits one file at blank lines by default', async () => {
  expect(getTitlesAndNotes(await previewFiles({ 'a.txt': 'Gym\n\nToast' }))).toEqual([
    ['Gym', ''],
    ['Toast', ''],
  ]);
});

it('reads several text files as one joke each by default', async () => {
  const preview = await previewFiles({ 'a.txt': 'Gym\n\nJanuary', 'b.md': '# Toast' });

  expect(getTitlesAndNotes(preview)).toEqual([
    ['Gym', 'January'],
    ['Toast', ''],
  ]);
});

it('reads a table by rows among text files', async () => {
  const { candidates } = await previewFiles({ 'a.txt': 'Gym', 'b.csv': 'Title\nToast\nDogs' });

  expect(candidates.map(({ location }) => location)).toEqual(['a.txt · Line 1', 'b.csv · Row 2', 'b.csv · Row 3']);
});

it('names an empty file among several', async () => {
  expect((await previewFiles({ 'a.txt': 'Gym', 'b.txt': '' })).notices).toEqual(['b.txt has no bits in it.']);
});

it.each([
  ['with a header', 'Bit\tNotes\nGym\t"Hi," he lied\nToast\t"Burnt\nagain"'],
  ['without a header', 'Gym\t"Hi," he lied\r\nToast\t"Burnt\nagain"\r\n'],
])('reads pasted cells %s as a table', (_description, text) => {
  expect(getTitlesAndNotes(previewText(text))).toEqual([
    ['Gym', '"Hi," he lied'],
    ['Toast', 'Burnt\nagain'],
  ]);
});

it('splits pasted cells as text on request', () => {
  expect(getTitlesAndNotes(previewText('Gym\tJanuary', { splitMode: 'lines' }))).toEqual([['Gym\tJanuary', '']]);
});

it.each([
  ['Mom’s café\nOne star', true],
  ["MOM'S  CAFE\nOne\nstar", true],
  ['Mom’s café', true],
  ['Mom’s café\nTwo stars', false],
  ['Dad’s café\nOne star', false],
])('gives %j isDuplicate %s', (text, isDuplicate) => {
  expect(previewText(text, {}, [{ title: 'Mom’s café', notes: 'One star' }]).candidates).toMatchObject([
    { isDuplicate },
  ]);
});

it.each([
  ['Gym\nJanuary', ['It’s the same as Line 1.']],
  ['Gym\nFebruary', []],
])('gives %j after a joke with its title the problems %j', (text, expectedProblems) => {
  expect(previewText(`Gym\nJanuary\n\n${text}`).candidates[1].problems).toEqual(expectedProblems);
});

it('accepts 10,000 jokes', () => {
  expect(previewText('Gym\n\n'.repeat(10_000)).candidates).toHaveLength(10_000);
});

it.each([
  ['text', { 'a.txt': 'Gym\n\n'.repeat(10_001) }],
  ['a table', { 'a.csv': 'Gym\n'.repeat(10_001) }],
  ['two files', { 'a.csv': 'Gym\n'.repeat(10_000), 'b.txt': 'Toast' }],
])('refuses 10,001 jokes in %s', async (_description, files) => {
  await expect(previewFiles(files)).rejects.toThrow('The limit is 10,000 bits.');
});

it.each(['', 'Title,Notes\n'])('refuses the file %j, which has no jokes', async (csv) => {
  await expect(previewFiles({ 'a.csv': csv })).rejects.toMatchObject({ title: 'No bits found' });
});
