import { buildJokeInput } from '@test/builders';
import {
  advanceTime,
  createTestContext,
  emitAppState,
  enterText,
  pressControl,
  relaunchApp,
  renderApp,
  type TestContext,
} from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { listDrafts } from '@/data/drafts/draft-repository';
import { createJoke, deleteJoke } from '@/data/jokes/joke-repository';

let testContext: TestContext;
let jokeId: string;

beforeEach(async () => {
  testContext = await createTestContext();
  jokeId = createJoke(testContext.database, buildJokeInput({ title: 'Original' })).id;
  await renderApp(testContext, `/jokes/${jokeId}`);
  await enterText('Title', 'Edited');
});

describe('typing', () => {
  it('writes a draft without waiting for a pause', async () => {
    for (const notes of ['a', 'ab', 'abc']) {
      await fireEvent.changeText(screen.getByLabelText('Notes'), notes);
      await advanceTime(200);
    }

    expect(listDrafts(testContext.database)).toMatchObject([{ values: { notes: 'abc' } }]);
  });

  it('writes the last keystroke when the app enters the background', async () => {
    await fireEvent.changeText(screen.getByLabelText('Notes'), 'TSA');

    await emitAppState('background');

    expect(listDrafts(testContext.database)).toMatchObject([{ values: { notes: 'TSA' } }]);
  });
});

describe('leaving', () => {
  it.each([
    ['Save', 'Edited, Working, 1:00'],
    ['Discard', 'Original, Working, 1:00'],
  ])('returns to the list on %s, which has %j', async (buttonName, expectedRowName) => {
    await pressControl('Back');

    await pressControl(buttonName);

    expect(screen.getByRole('button', { name: expectedRowName })).toBeOnTheScreen();
  });

  it.each(['Save', 'Discard'])('deletes the draft on %s', async (buttonName) => {
    await pressControl('Back');

    await pressControl(buttonName);

    expect(listDrafts(testContext.database)).toEqual([]);
  });

  it('stays in the editor on Keep editing', async () => {
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Edited');
  });

  it('stays in the editor if Save finds an invalid value', async () => {
    await enterText('Title', '');
    await pressControl('Back');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('A title is required.');
  });

  it('does not ask once the edits are reverted', async () => {
    await enterText('Title', 'Original');

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Jokes' })).toBeOnTheScreen();
  });
});

describe('relaunching', () => {
  it('opens the draft from the recovery prompt', async () => {
    await relaunchApp(testContext);

    await pressControl('Edited, Unsaved bit');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Edited');
  });

  it('restores a postponed draft when its joke is opened', async () => {
    await relaunchApp(testContext);
    await pressControl('Not now');

    await pressControl(/^Original/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Edited');
  });

  it('treats a restored draft as unsaved', async () => {
    await relaunchApp(testContext);
    await pressControl('Edited, Unsaved bit');

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Save your changes?' })).toBeOnTheScreen();
  });

  it('recovers the draft of a deleted joke', async () => {
    deleteJoke(testContext.database, jokeId);
    await relaunchApp(testContext);
    await pressControl('Edited, Unsaved bit');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'Edited, Working, 1:00' })).toBeOnTheScreen();
  });
});
