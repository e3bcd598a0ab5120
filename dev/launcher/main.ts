import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, spawnExpo } from '../expo-cli';
import { stopAllProcesses, superviseProcess } from './process-group';
import { waitForUrl } from './wait-for-url';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

async function startDevelopment(): Promise<void> {
  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  superviseProcess(
    'The preview',
    spawnExpo({
      projectDirectory: PREVIEW_DIRECTORY,
      args: ['start', '--localhost', '--port', String(PREVIEW_PORT)],
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  );
  await waitForUrl(`${previewUrl}/status`);

  console.log(`
Setlight is running. Ctrl-C stops it.

  Browser preview    ${previewUrl}
  With sample data   ${previewUrl}/?sample=typical (in a new private window)
  Metro for a phone  port ${METRO_PORT}, for a development build
`);

  // Expo prints its QR code only if it has the terminal.
  superviseProcess(
    'Metro',
    spawnExpo({
      projectDirectory: MOBILE_DIRECTORY,
      args: ['start', '--dev-client', '--port', String(METRO_PORT)],
      isInteractive: process.stdout.isTTY,
    }),
  );
}

process.on('SIGINT', stopAllProcesses);
process.on('SIGTERM', stopAllProcesses);

startDevelopment().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
  stopAllProcesses();
});
