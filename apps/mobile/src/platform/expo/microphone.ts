import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import once from 'lodash/once';
import { Platform } from 'react-native';

import {
  RECORDING_BITS_PER_SEC,
  type Microphone,
  type RecorderOptions,
  type RecorderStatus,
  type SegmentRecorder,
} from '../audio';
import type { AudioSession } from './audio-session';

const ANDROID_10_API_LEVEL = 29;

// Unlike M4A, an ADTS file stays playable if the process dies before it is closed.
const RECORDING_OPTIONS: RecordingOptions = {
  directory: 'document',
  extension: '.aac',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: RECORDING_BITS_PER_SEC,
  isMeteringEnabled: true,
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

async function prepareNativeRecorder(): Promise<AudioRecorder> {
  // The constructor, unlike prepareToRecordAsync, does not flatten the platform's options.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
  try {
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    return recorder;
  } catch (error) {
    recorder.release();
    throw error;
  }
}

async function stopNativeRecorder(recorder: AudioRecorder): Promise<void> {
  try {
    // Below Android 10, stopping a paused MediaRecorder can hang.
    const isPaused = !recorder.isRecording && recorder.currentTime > 0;
    if (isPaused && Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL) recorder.record();
    await recorder.stop();
  } finally {
    recorder.release();
  }
}

function wrapRecorder(recorder: AudioRecorder, session: AudioSession, options: RecorderOptions): SegmentRecorder {
  let hasEnded = false;
  let durationSec = 0;

  const subscription = recorder.addListener('recordingStatusUpdate', (event) => {
    if (hasEnded || !event.isFinished) return;
    hasEnded = true;
    // iOS has no system Stop button, and reports an unsuccessful finish or a media services reset without hasError.
    options.onUnsolicitedFinish({ hasError: event.hasError || Platform.OS === 'ios' });
  });

  function getStatus(): RecorderStatus {
    if (hasEnded) return { isRecording: false, durationSec, levelDbfs: null };
    // On iOS only these properties query the real recorder; getStatus() can advance while nothing is captured.
    const { isRecording, currentTime } = recorder;
    if (currentTime > durationSec) durationSec = currentTime;
    return { isRecording, durationSec, levelDbfs: isRecording ? (recorder.getStatus().metering ?? null) : null };
  }

  return {
    // The file is one directory below the document directory, whose own URI differs between modules by symbolic links.
    path: String(recorder.uri).split('/').slice(-2).join('/'),
    start: once(() => {
      recorder.record();
      if (!recorder.isRecording) throw new Error('recorder.isRecording is false after record()');
    }),
    getStatus,
    getInputName: async () => {
      try {
        return (await recorder.getCurrentInput()).name;
      } catch {
        return null;
      }
    },
    stop: once(async () => {
      // The native duration is 0 after stop().
      durationSec = getStatus().durationSec;
      hasEnded = true;
      subscription.remove();
      // The frames written so far are valid even if stopping fails.
      await stopNativeRecorder(recorder).catch(console.warn);
      await session.endRecording();
    }),
  };
}

export function createMicrophone(session: AudioSession): Microphone {
  return {
    getPermission: async () => (await getRecordingPermissionsAsync()).status,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
    prepareRecorder: async (options) => {
      // iOS would prepare, and create a file, without permission.
      const { granted, status } = await getRecordingPermissionsAsync();
      if (!granted) throw new Error(`Microphone permission is ${status}`);

      await session.beginRecording(options.allowsBackgroundRecording);
      try {
        return wrapRecorder(await prepareNativeRecorder(), session, options);
      } catch (error) {
        await session.endRecording();
        throw error;
      }
    },
  };
}
