import { expoAudioDouble, nativeState, resetNativeState } from '@test/expo-audio-double';
import { Platform } from 'react-native';

import { createAudioSession } from './audio-session';
import { createMicrophone } from './microphone';

jest.mock('expo-audio', () => jest.requireActual('@test/expo-audio-double').expoAudioDouble);

const recorderPrototype = expoAudioDouble.AudioModule.AudioRecorder.prototype;
let microphone;
let options;

beforeEach(() => {
  resetNativeState();
  microphone = createMicrophone(createAudioSession());
  options = { allowsBackgroundRecording: false, onUnsolicitedFinish: jest.fn() };
});

afterEach(() => jest.restoreAllMocks());

async function recordFor(durationSec) {
  const recorder = await microphone.prepareRecorder(options);
  recorder.start();
  const nativeRecorder = Object.assign(nativeState.recorders.at(-1), { currentTime: durationSec });
  return { recorder, nativeRecorder };
}

describe('permission', () => {
  it.each([
    ['getPermission', 'undetermined'],
    ['requestPermission', 'granted'],
  ])('%s resolves to %s on first use', async (methodName, expectedPermission) => {
    nativeState.permission = 'undetermined';

    expect(await microphone[methodName]()).toBe(expectedPermission);
  });

  it('creates no recorder when denied', async () => {
    nativeState.permission = 'denied';

    await expect(microphone.prepareRecorder(options)).rejects.toThrow('Microphone permission is denied');

    expect(nativeState.recorders).toEqual([]);
  });
});

describe('preparing', () => {
  it('returns the relative path before recording starts', async () => {
    const { path } = await microphone.prepareRecorder(options);

    expect(path).toBe(Platform.select({ ios: 'ExpoAudio/recording-1.aac', android: 'Audio/recording-1.aac' }));
  });

  it('configures metered mono ADTS in the document directory', async () => {
    await microphone.prepareRecorder(options);

    expect(nativeState.recorders[0].options).toMatchObject({
      directory: 'document',
      numberOfChannels: 1,
      isMeteringEnabled: true,
      outputFormat: Platform.select({ ios: 'aac ', android: 'aac_adts' }),
    });
  });

  it.each([true, false])('sets allowsBackgroundRecording to %s first', async (allowsBackgroundRecording) => {
    await microphone.prepareRecorder({ ...options, allowsBackgroundRecording });

    expect(nativeState.recorders[0].modeAtConstruction).toMatchObject({ allowsBackgroundRecording });
  });

  it('rejects a second recorder without stopping the first', async () => {
    const { recorder } = await recordFor(5);

    await expect(microphone.prepareRecorder(options)).rejects.toThrow('has not been stopped');

    expect(recorder.getStatus().isRecording).toBe(true);
  });

  it('can be retried after a failure', async () => {
    jest.spyOn(recorderPrototype, 'prepareToRecordAsync').mockRejectedValueOnce(new Error('Session is busy'));
    await expect(microphone.prepareRecorder(options)).rejects.toThrow('Session is busy');

    await microphone.prepareRecorder(options);

    expect(nativeState.recorders).toMatchObject([{ isReleased: true }, { state: 'prepared' }]);
  });
});

describe('recording', () => {
  it('throws if the native recorder silently fails to start', async () => {
    jest.spyOn(recorderPrototype, 'record').mockImplementation(() => {});

    await expect(recordFor(5)).rejects.toThrow('recorder.isRecording is false');
  });

  it('ignores a second start', async () => {
    const { recorder } = await recordFor(5);

    recorder.start();

    expect(recorder.getStatus()).toEqual({ isRecording: true, durationSec: 5, levelDbfs: -20 });
  });

  it('reports the real recorder when the native status is stale', async () => {
    const { recorder, nativeRecorder } = await recordFor(5);

    nativeRecorder.isRecording = false;

    expect(recorder.getStatus()).toEqual({ isRecording: false, durationSec: 5, levelDbfs: null });
  });

  it('names the input', async () => {
    const { recorder } = await recordFor(5);

    expect(await recorder.getInputName()).toBe('Earbuds');
  });

  it('has no input name if the system reports none', async () => {
    jest.spyOn(recorderPrototype, 'getCurrentInput').mockRejectedValue(new Error('Not supported'));
    const { recorder } = await recordFor(5);

    expect(await recorder.getInputName()).toBeNull();
  });

  it.each([
    [{ hasError: false }, Platform.select({ ios: true, android: false })],
    [{ hasError: true }, true],
  ])('reports the unsolicited finish %j', async (event, hasError) => {
    const { nativeRecorder } = await recordFor(5);

    nativeRecorder.emit({ isFinished: true, ...event });

    expect(options.onUnsolicitedFinish.mock.calls).toEqual([[{ hasError }]]);
  });
});

describe('stopping', () => {
  it('keeps the duration', async () => {
    const { recorder } = await recordFor(60);

    await recorder.stop();

    expect(recorder.getStatus()).toEqual({ isRecording: false, durationSec: 60, levelDbfs: null });
  });

  it('is not reported as unsolicited', async () => {
    const { recorder } = await recordFor(5);

    await recorder.stop();

    expect(options.onUnsolicitedFinish).not.toHaveBeenCalled();
  });

  it('restores the playback mode', async () => {
    const { recorder } = await recordFor(5);

    await recorder.stop();

    expect(nativeState.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
  });

  it('does not affect the next segment when repeated', async () => {
    const firstSegment = await recordFor(5);
    await firstSegment.recorder.stop();
    const secondSegment = await recordFor(5);

    await firstSegment.recorder.stop();

    expect(secondSegment.recorder.getStatus().isRecording).toBe(true);
  });

  it('prevents the automatic resume after an interruption', async () => {
    const { recorder, nativeRecorder } = await recordFor(5);
    nativeRecorder.pauseForSystem();

    await recorder.stop();
    nativeRecorder.resumeAfterSystemPause();

    expect(nativeRecorder.isRecording).toBe(false);
  });

  it.each([
    [28, Platform.select({ android: 'recording', ios: 'paused' })],
    [29, 'paused'],
  ])('on system version %i stops an interrupted recorder while %s', async (version, expectedState) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    const { recorder, nativeRecorder } = await recordFor(5);
    nativeRecorder.pauseForSystem();

    await recorder.stop();

    expect(nativeRecorder.stateBeforeStop).toBe(expectedState);
  });

  it('releases the recorder even if the native call fails', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(recorderPrototype, 'stop').mockRejectedValue(new Error('AudioPermissionsException'));
    const { recorder, nativeRecorder } = await recordFor(5);

    await recorder.stop();

    expect(nativeRecorder.isReleased).toBe(true);
  });
});
