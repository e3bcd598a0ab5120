import { advanceTime, createTestContext, emitAppState, pressControl, relaunchApp, renderApp } from '@test/render-app';
import { createShowWithJokes } from '@test/show-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { updateSetList } from '@/data/set-lists/set-list-repository';
import { findShow } from '@/data/shows/show-queries';

async function createShowContext() {
  const testContext = await createTestContext();
  const { database, services } = testContext;
  const { show, setList } = createShowWithJokes(database, ['Airport bit', 'Gym']);
  updateSetList(database, setList.id, { targetLengthSec: 70 });
  return {
    ...testContext,
    ...services,
    openRecorder: () => renderApp(testContext, `/stage?mode=recorder&showId=${show.id}`),
    getShow: () => findShow(database, show.id),
  };
}

/** Leaves the recorder running at 2.9 s, which is saved as 0:03. */
async function runRecorder() {
  const showContext = await createShowContext();
  await showContext.openRecorder();
  await pressControl('Start');
  await advanceTime(2_400);
  return showContext;
}

describe('with the microphone denied', () => {
  async function openDeniedRecorder() {
    const showContext = await createShowContext();
    Object.assign(showContext.microphone, { permission: 'undetermined', promptResponse: 'denied' });
    await showContext.openRecorder();
    return showContext;
  }

  it('offers the system settings', async () => {
    const { systemSettings } = await openDeniedRecorder();

    await pressControl('Open Settings');

    expect(systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('is ready on return after a grant in the system settings', async () => {
    const { microphone } = await openDeniedRecorder();

    microphone.permission = 'granted';
    await emitAppState('active');

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('offers the timer', async () => {
    await openDeniedRecorder();

    await pressControl('Time it instead');

    expect(screen.getByRole('button', { name: 'Start timer' })).toBeOnTheScreen();
  });
});

it('warns of low storage before the start', async () => {
  const { documentFiles, openRecorder } = await createShowContext();
  documentFiles.freeSpaceBytes = 20_000_000;

  await openRecorder();

  expect(screen.getByRole('alert')).toHaveTextContent('Storage is low. There’s room for about 20 minutes.');
});

it('counts down to a target that was changed before the start', async () => {
  await (await createShowContext()).openRecorder();
  await pressControl('Target, 1:10');
  await pressControl('7 min');

  await pressControl('Start');

  expect(screen.getByText('7:00 left')).toBeOnTheScreen();
});

it.each([
  [6.5, '1:01 left', '#FFFFFF'],
  [7.5, '1:00 left', '#FBBF24'],
  [68.5, '0:01 over', '#FF6B71'],
])('after %p s more displays "%s" below digits in %s', async (durationSec, countdownText, color) => {
  await runRecorder();

  await advanceTime(durationSec * 1000);

  expect(screen.getByText(countdownText)).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveStyle({ color });
});

it('reports the reason for a pause in the background', async () => {
  await runRecorder();

  await emitAppState('background');
  await emitAppState('active');

  expect(screen.getByRole('alert')).toHaveTextContent(/^You left Setlight or locked the screen/);
});

it('announces an interruption to screen readers', async () => {
  const { microphone } = await runRecorder();

  microphone.recorders[0].interrupt();
  await advanceTime(100);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(/^A call/));
});

it('keeps recording in the background once background recording is enabled', async () => {
  await (await createShowContext()).openRecorder();
  await pressControl('Keep recording when the screen is locked', 'switch');
  await pressControl('Start');

  await emitAppState('background');

  expect(screen.getByRole('heading', { name: 'Recording' })).toBeOnTheScreen();
});

describe('while locked', () => {
  beforeEach(async () => {
    await runRecorder();
    await pressControl('Lock');
  });

  it('has no Stop button, even after a tap on the lock', async () => {
    await pressControl('Hold to unlock');

    expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
  });

  it('ignores Back', async () => {
    await act(async () => router.back());

    expect(screen.getByRole('heading', { name: 'Recording' })).toBeOnTheScreen();
  });

  it('still advances through the jokes', async () => {
    await pressControl('I’m on');
    await pressControl('Next bit');

    expect(screen.getByLabelText('Current bit: Gym')).toBeOnTheScreen();
  });

  it('still resumes after an interruption', async () => {
    await emitAppState('background');
    await emitAppState('active');

    await pressControl('Resume');

    expect(screen.getByRole('heading', { name: 'Recording' })).toBeOnTheScreen();
  });

  it('unlocks on a long press', async () => {
    await fireEvent(screen.getByRole('button', { name: 'Hold to unlock' }), 'longPress');

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });
});

it('saves on Stop', async () => {
  const { getShow } = await runRecorder();

  await pressControl('Stop');

  expect(getShow()?.audioDurationSec).toBe(3);
});

it('keeps recording while the prompt after Close is open', async () => {
  const { microphone } = await runRecorder();

  await pressControl('Close');

  expect(screen.getByRole('heading', { name: 'Finished recording?' })).toBeOnTheScreen();
  expect(microphone.recorders[0].state).toBe('recording');
});

describe('after a failed save', () => {
  async function failSave() {
    const showContext = await runRecorder();
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const createFile = jest.spyOn(showContext.documentFiles, 'createFile').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    await pressControl('Stop');
    createFile.mockRestore();
    warn.mockRestore();
    return showContext;
  }

  it('offers a retry', async () => {
    const { getShow } = await failSave();

    await pressControl('Try again');

    expect(getShow()?.audioDurationSec).toBe(3);
  });

  it('offers the timer', async () => {
    await failSave();

    await pressControl('Use the timer for now');
    await pressControl('Start timer');

    expect(screen.getByRole('heading', { name: 'Timing' })).toBeOnTheScreen();
  });

  it('offers to discard the audio', async () => {
    const { documentFiles } = await failSave();

    await pressControl('Discard this recording');
    await pressControl('Discard');

    expect(documentFiles.files.size).toBe(0);
  });
});

it('reports a recovered recording on its show after a relaunch', async () => {
  const showContext = await runRecorder();

  await relaunchApp(showContext);

  expect(await screen.findByText(/It recovered 0:03 of audio/)).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'Laugh Cellar' })).toBeOnTheScreen();
});

it('releases the microphone when the root remounts within one process', async () => {
  const showContext = await runRecorder();

  await relaunchApp(showContext);

  expect(showContext.microphone.recorders[0].state).toBe('stopped');
});
