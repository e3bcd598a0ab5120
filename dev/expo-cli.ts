import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const MOBILE_DIRECTORY = path.join(__dirname, '../apps/mobile');
export const PREVIEW_DIRECTORY = path.join(__dirname, 'preview');

interface ExpoCommand {
  projectDirectory: string;
  args: string[];
  /** Lets the CLI download React Native DevTools and advertise itself to phones. */
  isInteractive?: boolean;
  environment?: Record<string, string>;
  stdio?: StdioOptions;
}

/** Starts the Expo CLI in offline mode, so that it works without internet access. */
export function spawnExpo(command: ExpoCommand): ChildProcess {
  const { projectDirectory, args, isInteractive = false, environment, stdio = 'inherit' } = command;
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: isInteractive ? '0' : '1',
      ...environment,
    },
  });
}

export async function runExpo(command: ExpoCommand): Promise<void> {
  const [exitCode] = await once(spawnExpo(command), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${command.args.join(' ')} exited with code ${exitCode}`);
}
