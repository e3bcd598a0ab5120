import { advanceTime, createTestContext, emitAppState, pressControl, relaunchApp, renderApp } from '@test/render-app';
import { buildShowInput } from '@test/show-builders';
import { rejectWrites } from '@test/test-database';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';

import { writeDraft } from '@/data/drafts/draft-repository';
import { findShow } from '@/data/shows/show-queries';
import { createShow, updateShow } from '@/data/shows/show-repository';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function openTimer(savedDurationSec: number | null = null) {
  const testContext = await createTestContext();
  const { database } = testContext;
  const showId = createShow(database, buildShowInput()).id;
  updateShow(database, showId, { durationSec: savedDurationSec });
  await renderApp(testContext, `/stage?mode=timer&showId=${showId}`);
  return { ...testContext, getSavedDurationSec: () => findShow(database, showId)?.durationSec };
}

/** Leaves the timer running at 0:03. */
async function runTimer(savedDurationSec: number | null = null) {
  const testContext = await openTimer(savedDurationSec);
  await pressControl('Start timer');
  await advanceTime(3_000);
  return testContext;
}

async function longPressTimer(durationMs = 1_000) {
  const surface = screen.getByRole('button', { name: 'Pause timer' });
  await fireEvent(surface, 'pressIn');
  await fireEvent(surface, 'longPress');
  await advanceTime(durationMs);
  await fireEvent(surface, 'pressOut');
}

it('stays at 0:00 until it is tapped', async () => {
  await openTimer();

  await advanceTime(5_000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:00');
});

it('renders white digits in the light appearance', async () => {
  await openTimer();

  expect(screen.getByRole('timer')).toHaveStyle({ color: '#FFFFFF' });
});

it('keeps the screen awake', async () => {
  await openTimer();

  expect(useKeepAwake).toHaveBeenCalledWith(undefined, { suppressDeactivateWarnings: true });
});

it('counts a double tap as one start', async () => {
  await openTimer();
  await fireEvent.press(screen.getByRole('button', { name: 'Start timer' }));
  await advanceTime(100);

  await pressControl('Pause timer');

  expect(screen.getByRole('heading', { name: 'Timing' })).toBeOnTheScreen();
});

it('pauses on a tap', async () => {
  await runTimer();

  await pressControl('Pause timer');
  await advanceTime(10_000);

  expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('0:03');
});

it('includes the time during which the screen was locked', async () => {
  await runTimer();
  await emitAppState('background');

  jest.setSystemTime(Date.now() + 3_600_000);
  await emitAppState('active');

  expect(screen.getByRole('timer')).toHaveTextContent('1:00:03');
});

it('displays a progress ring during a long press', async () => {
  await runTimer();

  await fireEvent(screen.getByRole('button', { name: 'Pause timer' }), 'longPress');

  expect(screen.getByRole('progressbar', { name: 'Stopping' })).toBeOnTheScreen();
});

it('keeps timing if a long press is released early', async () => {
  await runTimer();

  await longPressTimer(300);
  await advanceTime(2_000);

  expect(screen.getByRole('heading', { name: 'Timing' })).toBeOnTheScreen();
});

it('saves the duration at the start of the long press', async () => {
  const { getSavedDurationSec } = await runTimer();
  await longPressTimer();
  await advanceTime(10_000);

  await pressControl('Save');

  expect(getSavedDurationSec()).toBe(3);
});

it.each(['Save', 'Discard this time'])('leaves the stage after "%s"', async (buttonName) => {
  await runTimer();
  await longPressTimer();

  await pressControl(buttonName);

  expect(screen.queryByRole('timer', { includeHiddenElements: true })).toBeNull();
});

it('names the duration that a save would replace', async () => {
  await runTimer(612);

  await longPressTimer();

  expect(screen.getByText('It replaces the 10:12 saved for this show at Laugh Cellar.')).toBeOnTheScreen();
});

it('loses no time to a cancelled stop', async () => {
  await runTimer();
  await longPressTimer();
  await advanceTime(10_500);

  await pressControl('Keep timing');

  expect(screen.getByRole('timer')).toHaveTextContent('0:15');
});

it('keeps the confirmation open if the save fails', async () => {
  const { database } = await runTimer();
  await longPressTimer();
  rejectWrites(database);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await pressControl('Save');

  expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
  expect(screen.getByText('Save 0:03 to this show?')).toBeOnTheScreen();
});

it('stops on the screen reader action', async () => {
  await runTimer();
  const surface = screen.getByRole('button', { name: 'Pause timer' });

  await fireEvent(surface, 'accessibilityAction', { nativeEvent: { actionName: 'stop' } });
  await advanceTime(0);

  expect(screen.getByText('Save 0:03 to this show?')).toBeOnTheScreen();
});

it.each([
  ['Close', () => pressControl('Close')],
  ['Back', () => act(async () => router.back())],
])('asks for confirmation before %s leaves a running timer', async (_name, leaveScreen) => {
  await runTimer();

  await leaveScreen();
  await advanceTime(0);

  expect(screen.getByText('Save 0:03 to this show?')).toBeOnTheScreen();
});

it('closes without asking before the start', async () => {
  await openTimer();

  await pressControl('Close');

  expect(screen.getByRole('heading', { name: 'Jokes' })).toBeOnTheScreen();
});

it('reopens a running timer after a relaunch', async () => {
  const testContext = await runTimer();
  jest.setSystemTime(Date.now() + 60_000);

  await relaunchApp(testContext);

  expect(await screen.findByRole('timer')).toHaveTextContent('1:04');
});

it('reopens an unanswered confirmation after a relaunch', async () => {
  const testContext = await runTimer();
  await longPressTimer();

  await relaunchApp(testContext);

  expect(await screen.findByText('Save 0:03 to this show?')).toBeOnTheScreen();
});

describe('with a draft at relaunch', () => {
  beforeEach(async () => {
    const testContext = await runTimer();
    writeDraft(testContext.database, { recordType: 'joke', recordId: null, label: 'Gym', baseValues: {}, values: {} });
    await relaunchApp(testContext);
  });

  it('does not cover the timer', () => {
    expect(screen.queryByText('Pick up where you left off?')).toBeNull();
  });

  it('offers the draft once the performance ends', async () => {
    await longPressTimer();

    await pressControl('Save');

    expect(screen.getByText('Pick up where you left off?')).toBeOnTheScreen();
  });
});

it('reports a show that does not exist', async () => {
  await renderApp(await createTestContext(), '/stage?mode=timer&showId=unknown');

  expect(screen.getByRole('heading', { name: 'This show isn’t here' })).toBeOnTheScreen();
});
