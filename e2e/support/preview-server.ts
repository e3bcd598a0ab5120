import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { HEADLESS_EXPO_ENVIRONMENT } from '../../dev/expo-environment';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dev/preview');

/** Exports the preview and serves it on a free loopback port. */
export async function startPreviewServer() {
  await promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, ...HEADLESS_EXPO_ENVIRONMENT },
  });

  const server = createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
