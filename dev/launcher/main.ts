import { EXAMPLE_SOURCE_URL } from '../example-urls';
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, spawnExpo } from '../expo-cli';
import { assertPortIsFree, findLanAddress } from './network';
import { registerShutdownHandlers, stopAllProcesses, superviseProcess } from './process-group';
import { API_PORT, INBOX_PORT, startBackend } from './start-backend';
import { waitForUrl } from './wait-for-url';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const LOCAL_API_URL = `http://127.0.0.1:${API_PORT}`;

async function startPreview(): Promise<void> {
  const previewProcess = spawnExpo({
    projectDirectory: PREVIEW_DIRECTORY,
    args: ['start', '--localhost', '--port', String(PREVIEW_PORT)],
    environment: { EXPO_PUBLIC_API_URL: LOCAL_API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  superviseProcess('The preview', previewProcess);
  await waitForUrl(`${PREVIEW_URL}/status`);
}

function startMetro(apiUrl: string): void {
  const metroProcess = spawnExpo({
    projectDirectory: MOBILE_DIRECTORY,
    args: ['start', '--dev-client', '--port', String(METRO_PORT)],
    environment: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_SOURCE_URL: EXAMPLE_SOURCE_URL },
    // Expo prints its QR code only if it has the terminal.
    isInteractive: process.stdout.isTTY,
  });
  superviseProcess('Metro', metroProcess);
}

function printAddresses(hasBackend: boolean, phoneApiUrl: string): void {
  const appLines = [
    `  Browser preview    ${PREVIEW_URL}`,
    `  With sample data   ${PREVIEW_URL}/?sample=typical (in a new private window)`,
    `  Metro for a phone  port ${METRO_PORT}, for a development build`,
  ];
  const backendLines = [
    `  Backup server      ${LOCAL_API_URL} (${phoneApiUrl} from a phone)`,
    `  Mail inbox         http://127.0.0.1:${INBOX_PORT} (sign in with any address, and read its code here)`,
  ];
  const lines = hasBackend ? [...appLines, ...backendLines] : appLines;
  console.log(`\nSetlight is running. Ctrl-C stops it.\n\n${lines.join('\n')}\n`);
}

async function startDevelopment(): Promise<void> {
  await assertPortIsFree(METRO_PORT, 'Metro');
  await assertPortIsFree(PREVIEW_PORT, 'the preview');

  const hasBackend = await startBackend([PREVIEW_URL, `http://127.0.0.1:${PREVIEW_PORT}`]);
  await startPreview();

  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL || `http://${findLanAddress() ?? '127.0.0.1'}:${API_PORT}`;
  printAddresses(hasBackend, phoneApiUrl);
  startMetro(phoneApiUrl);
}

registerShutdownHandlers();

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
  stopAllProcesses();
});
