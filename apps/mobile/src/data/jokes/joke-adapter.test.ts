import { buildJokeInput } from '@test/builders';

import { jokeAdapter } from './joke-adapter';

const { formSchema } = jokeAdapter;

it.each([
  ['trims the title', { title: ' Airport bit ', notes: 'TSA' }, 'Airport bit'],
  ['joins the lines of a pasted title', { title: 'Airport\r\nbit\n' }, 'Airport bit'],
  ['fills a blank title from the notes', { title: ' ', notes: '\nTSA\nYogurt' }, 'TSA'],
  ['shortens a title derived from a paragraph', { title: '', notes: 'a'.repeat(300) }, `${'a'.repeat(79)}…`],
  ['counts an emoji as one character', { title: '🎤'.repeat(200) }, '🎤'.repeat(200)],
])('%s', (_description, overrides, expectedTitle) => {
  expect(formSchema.parse(buildJokeInput(overrides)).title).toBe(expectedTitle);
});

it('keeps the notes that supplied the title', () => {
  expect(formSchema.parse(buildJokeInput({ title: '', notes: ' TSA\nYogurt\n' })).notes).toBe(' TSA\nYogurt\n');
});

it.each([
  ['title', 'A title is required.', { title: ' ', notes: '\n' }],
  ['title', 'Shorten this to 200 characters or fewer.', { title: 'a'.repeat(201) }],
  ['notes', 'Shorten this to 20,000 characters or fewer.', { notes: 'a'.repeat(20_001) }],
])('reports at %s: %s', (fieldName, message, overrides) => {
  expect(formSchema.safeParse(buildJokeInput(overrides)).error?.issues).toMatchObject([{ path: [fieldName], message }]);
});
