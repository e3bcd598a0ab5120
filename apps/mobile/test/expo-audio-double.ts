import { Platform } from 'react-native';

// A double of expo-audio that reproduces the behaviour of its native code on which the adapters depend.

const DEFAULT_MODE = { playsInSilentMode: false, allowsRecording: false, shouldPlayInBackground: false };

export const nativeState = {};

export function resetNativeState() {
  Object.assign(nativeState, {
    permission: 'granted',
    mode: DEFAULT_MODE,
    isSessionActive: false,
    recorders: [],
    players: [],
  });
}

class SharedObject {
  listeners = new Set();
  isReleased = false;

  addListener(_, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  emit(event) {
    this.listeners.forEach((listener) => listener(event));
  }
  assertNotReleased() {
    if (this.isReleased) throw new Error('The shared object was released');
  }
  release() {
    this.isReleased = true;
  }
}

class AudioRecorder extends SharedObject {
  state = 'idle';
  isRecording = false;
  currentTime = 0;

  constructor(options) {
    super();
    this.options = options;
    this.modeAtConstruction = nativeState.mode;
    nativeState.recorders.push(this);
  }
  async prepareToRecordAsync({ directory = 'cache', extension }) {
    const subdirectory = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
    this.uri = `file:///${directory}/${subdirectory}/recording-${nativeState.recorders.length}${extension}`;
    this.state = 'prepared';
    nativeState.isSessionActive = true;
  }
  record() {
    if (!nativeState.mode.allowsRecording) throw new Error('RecordingDisabledException');
    if (this.state === 'recording') throw new Error('IllegalStateException');
    Object.assign(this, { state: 'recording', isRecording: true });
  }
  pauseForSystem() {
    Object.assign(this, { state: 'paused', isRecording: false });
  }
  resumeAfterSystemPause() {
    if (this.state === 'paused') this.record();
  }
  async stop() {
    this.assertNotReleased();
    Object.assign(this, { stateBeforeStop: this.state, state: 'stopped', isRecording: false, currentTime: 0 });
    this.emit({ isFinished: true, hasError: false });
  }
  getStatus() {
    this.assertNotReleased();
    return { isRecording: this.state === 'recording', metering: -20 };
  }
  async getCurrentInput() {
    this.assertNotReleased();
    return { name: 'Earbuds' };
  }
}

class AudioPlayer extends SharedObject {
  playing = false;
  currentTime = 0;
  duration = 90;

  update(changes) {
    this.assertNotReleased();
    const { playing, currentTime, duration } = Object.assign(this, changes);
    this.emit({ playing, currentTime, duration, error: null });
  }
  play() {
    this.update({ playing: this.currentTime < this.duration });
  }
  pause() {
    this.update({ playing: false });
  }
  async seekTo(positionSec, toleranceBeforeMs = Infinity, toleranceAfterMs = Infinity) {
    await new Promise((resolve) => setTimeout(resolve, 20));
    const isExact = toleranceBeforeMs === 0 && toleranceAfterMs === 0;
    this.update({ currentTime: isExact ? positionSec : Math.floor(positionSec / 10) * 10 });
  }
  setPlaybackRate(rate) {
    this.update({ rate });
  }
  setActiveForLockScreen(isActive, metadata) {
    this.lockScreenMetadata = isActive && nativeState.mode.interruptionMode === 'doNotMix' ? metadata : null;
  }
  release() {
    super.release();
    setTimeout(() => {
      if (!nativeState.recorders.some((recorder) => recorder.isRecording)) nativeState.isSessionActive = false;
    }, 100);
  }
}

async function getPermissionResponse() {
  return { status: nativeState.permission, granted: nativeState.permission === 'granted' };
}

export const expoAudioDouble = {
  AudioModule: { AudioRecorder },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  getRecordingPermissionsAsync: getPermissionResponse,
  requestRecordingPermissionsAsync: () => {
    if (nativeState.permission === 'undetermined') nativeState.permission = 'granted';
    return getPermissionResponse();
  },
  setAudioModeAsync: async (mode) => {
    if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error('InvalidAudioModeException');
    nativeState.mode = { ...DEFAULT_MODE, ...mode };
    if (!mode.allowsRecording) nativeState.recorders.forEach((recorder) => (recorder.isRecording = false));
  },
  createAudioPlayer: () => {
    nativeState.players.push(new AudioPlayer());
    return nativeState.players.at(-1);
  },
};
