import { nativeState, resetNativeState } from '@test/expo-audio-double';

import { createSessionPlayer } from './audio-player';
import { createAudioSession } from './audio-session';
import { createMicrophone } from './microphone';

jest.mock('expo-audio', () => jest.requireActual('@test/expo-audio-double').expoAudioDouble);
jest.useFakeTimers();

let session;
let options;
let player;

beforeEach(() => {
  resetNativeState();
  session = createAudioSession();
  options = { uri: 'file:///show.m4a', title: 'Laugh Cellar', onStatusChange: jest.fn(), onError: jest.fn() };
  player = createSessionPlayer(session, options);
});

async function startPlayback() {
  player.play();
  await jest.runAllTimersAsync();
}

async function prepareRecorder() {
  const recorder = createMicrophone(session).prepareRecorder({ allowsBackgroundRecording: false });
  await jest.runAllTimersAsync();
  return recorder;
}

it.each(['playsInSilentMode', 'shouldPlayInBackground'])('plays with %s', async (modeField) => {
  await startPlayback();

  expect(nativeState.mode[modeField]).toBe(true);
});

it('shows the title on the lock screen', async () => {
  await startPlayback();

  expect(nativeState.players[0].lockScreenMetadata).toEqual({ title: 'Laugh Cellar', artist: 'Setlight' });
});

it('seeks exactly', async () => {
  player.seekTo(47.5);
  await jest.runAllTimersAsync();

  expect(nativeState.players[0].currentTime).toBe(47.5);
});

it('does not report the previous position during a seek', () => {
  player.seekTo(60);

  nativeState.players[0].update({ playing: true, currentTime: 3 });

  expect(options.onStatusChange).toHaveBeenLastCalledWith({ isPlaying: true, positionSec: 60 });
});

it('reports progress after a seek', async () => {
  player.seekTo(60);
  await startPlayback();

  nativeState.players[0].update({ currentTime: 61 });

  expect(options.onStatusChange).toHaveBeenLastCalledWith({ isPlaying: true, positionSec: 61 });
});

it('restarts from 0 at the end', async () => {
  nativeState.players[0].update({ currentTime: 90 });

  await startPlayback();

  expect(nativeState.players[0]).toMatchObject({ playing: true, currentTime: 0 });
});

it('plays from the target of a pending seek away from the end', async () => {
  nativeState.players[0].update({ currentTime: 90 });

  player.seekTo(30);
  await startPlayback();

  expect(nativeState.players[0]).toMatchObject({ playing: true, currentTime: 30 });
});

it('changes the rate while playing', async () => {
  await startPlayback();

  player.setRate(1.5);

  expect(nativeState.players[0].rate).toBe(1.5);
});

it.each(['pause', 'release'])('cancels a pending play on %s', async (methodName) => {
  player.play();

  player[methodName]();
  await jest.runAllTimersAsync();

  expect(nativeState.players).toMatchObject([{ playing: false }]);
});

it('reports a load failure', () => {
  nativeState.players[0].emit({ error: 'Source error' });

  expect(options.onError).toHaveBeenCalledWith(new Error('Playback of file:///show.m4a failed: Source error'));
});

it('ignores commands after release', async () => {
  player.release();

  player.pause();
  player.seekTo(10);
  player.setRate(2);
  await startPlayback();

  expect(nativeState.players).toMatchObject([{ isReleased: true, playing: false, currentTime: 0 }]);
});

describe('with a recording', () => {
  it('is released early enough that its session deactivation misses the recorder', async () => {
    await startPlayback();

    await prepareRecorder();

    expect(nativeState).toMatchObject({ players: [{ isReleased: true }], isSessionActive: true });
  });

  it('reports that it has paused', async () => {
    await startPlayback();

    await prepareRecorder();

    expect(options.onStatusChange).toHaveBeenLastCalledWith({ isPlaying: false, positionSec: 0 });
  });

  it('does not stop the recorder on play', async () => {
    const recorder = await prepareRecorder();
    recorder.start();

    await startPlayback();

    expect(recorder.getStatus().isRecording).toBe(true);
  });

  it('continues with its previous state afterwards', async () => {
    player.setRate(2);
    nativeState.players[0].update({ currentTime: 42 });
    await (await prepareRecorder()).stop();

    await startPlayback();

    expect(nativeState.players[1]).toMatchObject({ playing: true, currentTime: 42, rate: 2 });
  });
});
