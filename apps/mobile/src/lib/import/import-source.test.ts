import { buildDocument } from '@test/import-builders';

import { createPastedSource, readFileSources } from './import-source';

it.each([
  ['Bits.docx', 'Save it as plain text, or copy its text and paste it here.'],
  ['Bits.xlsx', 'Save the sheet as “CSV UTF-8”, or copy its cells and paste them here.'],
  ['Notebook.JPG', 'Save it as plain text, or copy its text and paste it here.'],
])('refuses %s, naming the formats and how to get one', async (name, advice) => {
  await expect(readFileSources([buildDocument(name, 'PK')])).rejects.toThrow(
    `Setlight reads .txt, .md, .csv and .tsv files. ${advice}`,
  );
});

it.each(['BITS.TXT', 'bits.md', 'bits.tsv', 'Set 1.5'])('reads a file named %s', async (name) => {
  expect(await readFileSources([buildDocument(name, 'Café')])).toMatchObject([{ text: 'Café' }]);
});

it.each([
  ['Windows-1252', Buffer.from('Café bit', 'latin1')],
  ['UTF-16', Buffer.from('\ufeffGym', 'utf16le')],
  ['UTF-16 with no byte order mark', Buffer.from('Gym', 'utf16le')],
])('explains how to save %s as UTF-8', async (_encoding, bytes) => {
  await expect(readFileSources([buildDocument('bits.txt', bytes)])).rejects.toThrow('In Excel, pick “CSV UTF-8”.');
});

it('refuses more than 20 MB in total before it reads a file', async () => {
  const document = { ...buildDocument('bits.txt', 'Gym'), sizeBytes: 10_000_001 };

  await expect(readFileSources([document, document])).rejects.toThrow('The limit is 20 MB.');
  expect(document.readBytes).not.toHaveBeenCalled();
});

it.each([
  ['prose with commas', 'Well, I tried\nNo, really\nYes, twice'],
  ['an indented outline', 'Gym\n\tJanuary\n\tFebruary'],
  ['a copied list', '•\tGym\n\t•\tToast\n1.\tDogs'],
])('does not detect a table in %s', (_description, text) => {
  expect(createPastedSource(text).delimiter).toBeNull();
});
