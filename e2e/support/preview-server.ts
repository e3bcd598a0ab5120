import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { PREVIEW_DIRECTORY, runExpo } from '../../dev/expo-cli';

/** Exports the preview and serves it on a free loopback port. */
export async function startPreviewServer() {
  await runExpo({
    projectDirectory: PREVIEW_DIRECTORY,
    args: ['export', '--platform', 'web'],
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const server = createServer(sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
