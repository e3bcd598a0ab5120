import { buildJokeInput, createJokesWithTitles } from '@test/builders';
import { buildDocument } from '@test/import-builders';
import { advanceTime, createTestContext, enterText, pressControl, renderApp, type TestContext } from '@test/render-app';
import { rejectWrites } from '@test/test-database';
import { fireEvent, screen } from '@testing-library/react-native';

import { importJokes } from '@/data/import/import-repository';
import { listJokes } from '@/data/jokes/joke-queries';

let testContext: TestContext;

beforeEach(async () => {
  testContext = await createTestContext();
});

function listTitles() {
  return listJokes(testContext.database).map((joke) => joke.title);
}

async function previewPastedText(text: string) {
  await renderApp(testContext, '/import');
  await enterText('Or paste your bits', text);
  await pressControl('Preview');
}

async function chooseFile(name: string, text: string) {
  testContext.services.documentPicker.pickDocuments.mockResolvedValue([buildDocument(name, text)]);
  await renderApp(testContext, '/import');
  await pressControl(/^Choose files/);
}

it('lists the imported jokes on the Jokes tab', async () => {
  await chooseFile('bits.csv', 'Title,Status,Length\nGym,solid,2:30');

  await pressControl('Import 1 bit');

  expect(screen.getByRole('button', { name: 'Gym, Solid, 2:30' })).toBeOnTheScreen();
});

it('updates the preview when the split mode changes', async () => {
  await previewPastedText('Gym\nToast\nDogs');

  await pressControl('Every line');

  expect(screen.getByRole('heading', { name: '3 bits found' })).toBeOnTheScreen();
});

it('leaves a duplicate unchecked', async () => {
  createJokesWithTitles(testContext.database, ['Gym']);

  await previewPastedText('Gym\n\nToast');

  expect(screen.getByRole('checkbox', { checked: false })).toHaveAccessibleName('Gym, Working, 0:00');
});

it('imports only the checked jokes', async () => {
  await previewPastedText('Gym\n\nToast\n\nDogs');

  await pressControl(/^Toast/, 'checkbox');
  await pressControl('Import 2 bits');

  expect(listTitles()).toEqual(['Gym', 'Dogs']);
});

it('gives the row and cause of a problem', async () => {
  await chooseFile('bits.csv', 'Title,Length\nGym,ages');

  expect(screen.getByText(/^Row 2: “ages” isn’t a length/)).toBeOnTheScreen();
});

it('blocks the import until the duration unit is selected', async () => {
  await chooseFile('bits.csv', 'Title,Length\nGym,3');

  expect(screen.getByRole('button', { name: 'Choose minutes or seconds' })).toBeDisabled();
});

it('applies the selected unit to every row', async () => {
  await chooseFile('bits.csv', 'Title,Length\nGym,3\nToast,2');

  await pressControl('Minutes');
  await pressControl('Import 2 bits');

  expect(listJokes(testContext.database)).toMatchObject([{ durationSec: 180 }, { durationSec: 120 }]);
});

it('explains an unsupported file', async () => {
  await chooseFile('Bits.docx', 'PK');

  expect(screen.getByRole('alert')).toHaveTextContent(/Setlight reads .txt, .md, .csv and .tsv files/);
});

it('shows progress before it writes', async () => {
  await previewPastedText('Gym');
  const frameSpy = jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);

  await fireEvent.press(screen.getByRole('button', { name: 'Import 1 bit' }));
  await advanceTime(0);
  frameSpy.mockRestore();

  expect(screen.getByRole('button', { name: 'Importing 1 bit…' })).toBeBusy();
  expect(listTitles()).toEqual([]);
});

it('keeps the preview when the write fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await previewPastedText('Gym');
  rejectWrites(testContext.database);

  await pressControl('Import 1 bit');

  expect(screen.getByText(/^Couldn’t save that, so nothing changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 bit' })).toBeEnabled();
});

it('undoes the import from its toast', async () => {
  await previewPastedText('Gym');
  await pressControl('Import 1 bit');

  await pressControl('Undo');

  expect(listTitles()).toEqual([]);
});

it('undoes an import from an earlier launch', async () => {
  importJokes(testContext.database, [buildJokeInput()]);
  await renderApp(testContext, '/import');

  await pressControl(/^Undo the last import/);
  await pressControl('Remove');

  expect(listTitles()).toEqual([]);
});

it('returns from the preview to the pasted text', async () => {
  await previewPastedText('Gym');

  await pressControl('Back');

  expect(screen.getByLabelText('Or paste your bits')).toHaveDisplayValue('Gym');
});

it('leaves pasted text only after a confirmation', async () => {
  await renderApp(testContext, '/import');
  await enterText('Or paste your bits', 'Gym');

  await pressControl('Back');
  await pressControl('Discard');

  expect(screen.getByRole('heading', { name: 'Jokes' })).toBeOnTheScreen();
});
