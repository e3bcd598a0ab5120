import { execFileSync } from 'node:child_process';
import path from 'node:path';

// Introspection runs the config plugins as a native build does, without writing any file.
const config = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  }),
);

it('explains the microphone permission on iOS', () => {
  expect(config.ios.infoPlist.NSMicrophoneUsageDescription).toMatch(
    /^Setlight uses the microphone to record your sets/,
  );
});

it('enables background audio on iOS', () => {
  expect(config.ios.infoPlist.UIBackgroundModes).toContain('audio');
});

it.each(['RECORD_AUDIO', 'FOREGROUND_SERVICE_MICROPHONE', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK'])(
  'declares %s on Android',
  (permission) => {
    expect(config.android.permissions).toContain(`android.permission.${permission}`);
  },
);
