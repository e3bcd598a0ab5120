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

const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

describe('Info.plist', () => {
  it('names the app', () => {
    expect(infoPlist.CFBundleDisplayName).toBe('Setlight');
  });

  it('registers the URL scheme', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['setlight', 'app.setlight.mobile']);
  });

  it('explains the microphone permission', () => {
    expect(infoPlist.NSMicrophoneUsageDescription).toMatch(/^Setlight uses the microphone to record your sets/);
  });

  it('describes only the permissions in use', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    // expo-dev-client removes its local network description from a release build.
    expect(usageKeys.sort()).toEqual(['NSLocalNetworkUsageDescription', 'NSMicrophoneUsageDescription']);
  });

  it.each(['audio', 'processing'])('enables the %s background mode', (mode) => {
    expect(infoPlist.UIBackgroundModes).toContain(mode);
  });

  it('allows Split View on an iPad', () => {
    expect(infoPlist.UIRequiresFullScreen).toBe(false);
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });
});

describe('AndroidManifest.xml', () => {
  const application = manifest.application[0];

  it('requests only the permissions in use', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('uses backup rules that leave recordings out of the system backup', () => {
    expect(application.$).toMatchObject({
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('allows every orientation', () => {
    expect(application.activity[0].$['android:screenOrientation']).toBe('unspecified');
  });
});
