import { setAudioModeAsync, type AudioMode } from 'expo-audio';

// iOS deactivates the audio session 100 ms after a player's release, unless a recorder has started by then.
const DEACTIVATION_DELAY_MS = 150;

// setAudioModeAsync resets every omitted field, so each mode is complete. Lock-screen controls require doNotMix.
const PLAYBACK_MODE: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  shouldPlayInBackground: true,
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

/** Arbitrates the process's single audio session between the players and the recorder. */
export interface AudioSession {
  /** `unloadPlayer` is called before each recording. Returns the function that unregisters it. */
  registerPlayer: (unloadPlayer: () => void) => () => void;
  /** Returns false during a recording, which a change of mode would stop on iOS. */
  requestPlayback: () => Promise<boolean>;
  beginRecording: (allowsBackgroundRecording: boolean) => Promise<void>;
  /** Never rejects. */
  endRecording: () => Promise<void>;
}

export function createAudioSession(): AudioSession {
  const unloadCallbacks = new Set<() => void>();
  let isRecording = false;
  let pendingDeactivation = Promise.resolve();

  return {
    registerPlayer: (unloadPlayer) => {
      unloadCallbacks.add(unloadPlayer);
      return () => {
        unloadCallbacks.delete(unloadPlayer);
        pendingDeactivation = new Promise((resolve) => setTimeout(resolve, DEACTIVATION_DELAY_MS));
      };
    },
    requestPlayback: async () => {
      if (!isRecording) await setAudioModeAsync(PLAYBACK_MODE);
      return !isRecording;
    },
    beginRecording: async (allowsBackgroundRecording) => {
      if (isRecording) throw new Error('The previous recorder has not been stopped');
      isRecording = true;
      try {
        for (const unloadPlayer of unloadCallbacks) unloadPlayer();
        await pendingDeactivation;
        await setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true, allowsBackgroundRecording });
      } catch (error) {
        isRecording = false;
        throw error;
      }
    },
    endRecording: async () => {
      isRecording = false;
      // requestPlayback sets the mode again, so a failure here has no lasting effect.
      await setAudioModeAsync(PLAYBACK_MODE).catch(console.warn);
    },
  };
}
