import type { Microphone, MicrophonePermission, RecorderOptions, SegmentRecorder } from '@/platform/audio';
import type { FileStore } from '@/platform/files';

import { createAdtsBytes, getSpeechLevelDbfs } from './synthetic-audio';

interface FakeRecorder extends SegmentRecorder {
  options: RecorderOptions;
  state: 'prepared' | 'recording' | 'interrupted' | 'finished' | 'stopped';
  /** Pauses without an event, as a call or the background does. */
  interrupt: () => void;
  /** Resumes without an event, as expo-audio does after an interruption unless the recorder was stopped. */
  resumeAutomatically: () => void;
  finishUnsolicited: (event: { hasError: boolean }) => void;
}

export interface FakeMicrophone extends Microphone {
  permission: MicrophonePermission;
  /** The user's response to the system prompt, which appears only while `permission` is undetermined. */
  promptResponse: MicrophonePermission;
  /** The step that throws, until this is reset. */
  failingStep: 'prepare' | 'start' | null;
  /** Replaces the speech-like levels. */
  fixedLevelDbfs: number | null;
  inputName: string | null;
  /** Every recorder prepared so far, oldest first. */
  recorders: FakeRecorder[];
}

/** It has no timer: each call first appends the frames for the time that `Date.now()` has advanced. */
function createFakeRecorder(microphone: FakeMicrophone, files: FileStore, options: RecorderOptions): FakeRecorder {
  const path = `Audio/recording-${crypto.randomUUID()}.aac`;
  const file = files.createFile(path);
  let sizeBytes = 0;
  let durationMs = 0;
  let lastAppendTimeMs = 0;

  function appendFrames(): void {
    const elapsedMs = Math.max(0, Date.now() - lastAppendTimeMs);
    lastAppendTimeMs = Date.now();
    if (recorder.state !== 'recording') return;
    const bytes = createAdtsBytes((durationMs + elapsedMs) / 1000, durationMs / 1000);
    file.writeBytes(sizeBytes, bytes);
    sizeBytes += bytes.length;
    durationMs += elapsedMs;
  }

  function setState(state: FakeRecorder['state']): void {
    appendFrames();
    recorder.state = state;
  }

  const recorder: FakeRecorder = {
    path,
    options,
    state: 'prepared',
    start: () => {
      if (microphone.failingStep === 'start') throw new Error('failingStep is start');
      if (recorder.state === 'prepared') setState('recording');
    },
    getStatus: () => {
      appendFrames();
      const isRecording = recorder.state === 'recording';
      const durationSec = durationMs / 1000;
      const levelDbfs = microphone.fixedLevelDbfs ?? getSpeechLevelDbfs(durationSec);
      return { isRecording, durationSec, levelDbfs: isRecording ? levelDbfs : null };
    },
    getInputName: async () => microphone.inputName,
    stop: async () => setState('stopped'),
    interrupt: () => {
      if (recorder.state === 'recording') setState('interrupted');
    },
    resumeAutomatically: () => {
      if (recorder.state === 'interrupted') setState('recording');
    },
    finishUnsolicited: (event) => {
      if (recorder.state === 'stopped') return;
      setState('finished');
      options.onUnsolicitedFinish(event);
    },
  };
  return recorder;
}

export function createFakeMicrophone(files: FileStore): FakeMicrophone {
  const microphone: FakeMicrophone = {
    permission: 'granted',
    promptResponse: 'granted',
    failingStep: null,
    fixedLevelDbfs: null,
    inputName: 'Built-in microphone',
    recorders: [],
    getPermission: async () => microphone.permission,
    requestPermission: async () => {
      if (microphone.permission === 'undetermined') microphone.permission = microphone.promptResponse;
      return microphone.permission;
    },
    prepareRecorder: async (options) => {
      if (microphone.permission !== 'granted') throw new Error(`Microphone permission is ${microphone.permission}`);
      if (microphone.failingStep === 'prepare') throw new Error('failingStep is prepare');
      if (microphone.recorders.some(({ state }) => state !== 'stopped')) {
        throw new Error('The previous recorder has not been stopped');
      }
      const recorder = createFakeRecorder(microphone, files, options);
      microphone.recorders.push(recorder);
      return recorder;
    },
  };
  return microphone;
}
