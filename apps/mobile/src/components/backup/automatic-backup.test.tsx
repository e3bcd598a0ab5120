import { clearToastMessages, createBackedUpContext, listToastMessages } from '@test/backup-app';
import { createRestoredDevice } from '@test/backup-device';
import { buildJokeInput } from '@test/builders';
import { advanceTime, emitAppState, enterText, pressControl, relaunchApp, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';

import { listJokes } from '@/data/jokes/joke-queries';
import { updateJoke } from '@/data/jokes/joke-repository';

let testContext;
let jokeId: string;

beforeEach(async () => {
  testContext = await createBackedUpContext(['A']);
  jokeId = listJokes(testContext.database)[0].id;
  clearToastMessages();
});

function writeNotes({ database }, notes: string) {
  updateJoke(database, jokeId, buildJokeInput({ title: 'A', notes }));
}

async function backUpTabletNotes() {
  const tablet = await createRestoredDevice(testContext.services.server);
  writeNotes(tablet, 'Tablet');
  await tablet.controller.backUpNow();
}

it('says once what arrived at launch', async () => {
  await backUpTabletNotes();

  await renderApp(testContext);
  await relaunchApp(testContext);

  expect(listToastMessages()).toEqual(['From your other device: 1 bit.']);
});

it('says what arrived after the toast of a manual backup', async () => {
  await renderApp(testContext, '/settings');
  await backUpTabletNotes();

  await pressControl(/^Backup now/);

  expect(listToastMessages()).toEqual(['Backed up.', 'From your other device: 1 bit.']);
});

it('opens the copy of a joke that was kept in two versions', async () => {
  writeNotes(testContext, 'Phone');
  await backUpTabletNotes();
  await renderApp(testContext);

  await pressControl('Open');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('A (other version)');
});

it('merges only after the open editor is saved', async () => {
  await renderApp(testContext, `/jokes/${jokeId}`);
  await enterText('Notes', 'Phone');
  await emitAppState('background');
  await backUpTabletNotes();
  await emitAppState('active');
  await advanceTime(60_000);

  await pressControl('Save');
  await advanceTime(500);

  expect(listToastMessages()).toEqual(['Kept both versions of “A”.']);
});

it('says where the merged notes went when an older draft is saved', async () => {
  await renderApp(testContext, `/jokes/${jokeId}`);
  await enterText('Notes', 'Phone');
  await backUpTabletNotes();
  await relaunchApp(testContext);
  await pressControl('A, Unsaved bit');

  await pressControl('Save');

  expect(listToastMessages().at(-1)).toBe('Saved. The version from your other device is kept as “A (other version)”.');
});
