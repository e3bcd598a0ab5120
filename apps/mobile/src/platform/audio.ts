export const RECORDING_BITS_PER_SEC = 64_000;

export type MicrophonePermission = 'granted' | 'undetermined' | 'denied';

export interface RecorderStatus {
  /** False after `start` means an interruption. The system may resume by itself, so call `stop` at once. */
  isRecording: boolean;
  /** Of this segment, without system pauses. It keeps its last value after the segment ends. */
  durationSec: number;
  /** In [-160, 0], or null unless recording. On Android, several seconds at -160 mean a lost microphone. */
  levelDbfs: number | null;
}

/** Records one uninterrupted segment of mono AAC in an ADTS file. */
export interface SegmentRecorder {
  /** Relative to the document directory. */
  path: string;
  /** Throws if the microphone does not start. `stop` must still be called. */
  start: () => void;
  /** Use a single poller: on Android the level is the peak since the previous call. */
  getStatus: () => RecorderStatus;
  /** Call it after `start`. Returns null if the system does not report the input. */
  getInputName: () => Promise<string | null>;
  /** Closes the file and releases the microphone. It is idempotent and never rejects. */
  stop: () => Promise<void>;
}

export interface RecorderOptions {
  allowsBackgroundRecording: boolean;
  /** The system ended the segment, as on an error or Stop in Android's notification. `stop` must still be called. */
  onUnsolicitedFinish: (event: { hasError: boolean }) => void;
}

export interface Microphone {
  getPermission: () => Promise<MicrophonePermission>;
  /** Shows the system prompt if the system still allows it, which on Android it may after a denial. */
  requestPermission: () => Promise<MicrophonePermission>;
  /** Pauses every player. Rejects without permission, or if the previous recorder has not been stopped. */
  prepareRecorder: (options: RecorderOptions) => Promise<SegmentRecorder>;
}

export interface PlayerStatus {
  isPlaying: boolean;
  positionSec: number;
}

export interface PlayerOptions {
  /** From `FileStore.getUri`. */
  uri: string;
  /** Shown on the lock screen. */
  title: string;
  /** Called several times a second while playing, and after each play, pause and seek, also from the lock screen. */
  onStatusChange: (status: PlayerStatus) => void;
  /** The file is missing or cannot be played. */
  onError: (error: Error) => void;
}

/** Commands report failure through `onError`, and do nothing after `release`. */
export interface AudioPlayer {
  /** Restarts from 0 if the position is at the end. Does nothing during a recording. */
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
  /** At most 2. */
  setRate: (rate: number) => void;
  release: () => void;
}

export interface AudioServices {
  microphone: Microphone;
  /** The player starts paused at 0. */
  createAudioPlayer: (options: PlayerOptions) => AudioPlayer;
}
