import { createTestContext, pressControl, renderApp, type TestContext } from '@test/render-app';
import { createRecordedShow, RECORDING } from '@test/show-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

let testContext: TestContext;
let showUrl: string;
let gymJokeId: string;

beforeEach(async () => {
  testContext = await createTestContext();
  testContext.services.documentFiles.files.set(RECORDING.audioUri, new Uint8Array(1));
  const { show, jokeIds } = createRecordedShow(testContext.database, { Airport: 0, Gym: 164, Camping: null });
  showUrl = `/shows/${show.id}`;
  gymJokeId = jokeIds[1];
});

function getPlayer() {
  return testContext.services.audioPlayers.at(-1);
}

async function playToPosition(positionSec: number) {
  await renderApp(testContext, showUrl);
  await pressControl('Play');
  await act(async () => getPlayer().emitStatus({ positionSec }));
}

async function failPlayback() {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await playToPosition(200);
  await act(async () => getPlayer().options.onError(new Error('Decoding failed')));
}

async function pressControls(...names: string[]) {
  for (const name of names) await pressControl(name);
}

it.each([
  ['Pause', { isPlaying: false }],
  ['Rewind 15 seconds', { positionSec: 45 }],
  ['Forward 15 seconds', { positionSec: 75 }],
  ['Speed, 1×', { rate: 1.5 }],
  ['Gym, at 2:44', { positionSec: 164 }],
])('applies "%s" to the player', async (controlName, expected) => {
  await playToPosition(60);

  await pressControl(controlName);

  expect(getPlayer()).toMatchObject(expected);
});

it.each([
  ['increment', '1:05 of 10:00'],
  ['decrement', '0:55 of 10:00'],
])('seeks on the screen-reader action %s', async (actionName, expected) => {
  await playToPosition(60);

  await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: expected });
});

it('selects the playing joke', async () => {
  await playToPosition(200);

  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Gym, at 2:44');
});

it('plays from the joke in the URL', async () => {
  await renderApp(testContext, `${showUrl}?playJokeId=${gymJokeId}`);

  expect(getPlayer()).toMatchObject({ isPlaying: true, positionSec: 164 });
});

it.each([
  ['Set start to 3:20', 'Camping', 'Camping, at 3:20'],
  ['Move start to 3:20', 'Gym', 'Gym, at 3:20'],
  ['Clear start time', 'Gym', 'Gym'],
])('applies "%s" while playing', async (actionName, title, expectedLabel) => {
  await playToPosition(200.7);

  await pressControls(`Options for ${title}`, actionName);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('keeps the position while a joke is open', async () => {
  await playToPosition(200);

  await pressControls('Options for Gym', 'Open bit', 'Back', 'Play');

  expect(getPlayer()).toMatchObject({ isPlaying: true, positionSec: 200 });
});

it('releases the player when the screen loses focus', async () => {
  await playToPosition(200);

  await pressControl('Edit show');

  expect(getPlayer().isReleased).toBe(true);
});

it('announces a playback error to screen readers', async () => {
  await failPlayback();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Couldn’t play the recording');
});

it('retries from the same position after a playback error', async () => {
  await failPlayback();

  await pressControl('Try again');

  expect(getPlayer()).toMatchObject({ isPlaying: true, positionSec: 200 });
});

describe.each(['Delete recording', 'Delete show'])('%s', (actionName) => {
  it('warns that the recording cannot be restored', async () => {
    await renderApp(testContext, showUrl);

    await pressControls('More', actionName);

    expect(screen.getByText(/can’t be put back/)).toBeOnTheScreen();
  });

  it('deletes the audio file', async () => {
    await renderApp(testContext, showUrl);

    await pressControls('More', actionName, 'Delete');

    expect(testContext.services.documentFiles.getSizeBytes(RECORDING.audioUri)).toBeNull();
  });

  it('stops playback', async () => {
    await playToPosition(200);

    await pressControls('More', actionName, 'Delete');

    expect(getPlayer().isReleased).toBe(true);
  });
});

describe('a missing audio file', () => {
  beforeEach(() => testContext.services.documentFiles.files.clear());

  it('is reported', async () => {
    await renderApp(testContext, showUrl);

    expect(screen.getByText('The recording isn’t on this device')).toBeOnTheScreen();
  });

  it('does not prevent deleting the show', async () => {
    await renderApp(testContext, '/shows');
    await pressControl(/^Laugh Cellar/);

    await pressControls('More', 'Delete show', 'Delete');

    expect(screen.getByText('Log your first show.')).toBeOnTheScreen();
  });
});
