import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request as sendRequest, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import { PREVIEW_DIRECTORY, runExpo } from '../../dev/expo-cli';

// A relative URL keeps the server's port out of the bundle, so that Metro's cache stays valid between runs.
export const API_PATH = '/api';

function proxyRequest(request: IncomingMessage, response: ServerResponse, targetUrl: string) {
  // With one client IP, the tests would share its rate limit.
  const headers = { ...request.headers, 'x-forwarded-for': `192.0.2.${randomInt(256)}` };
  const upstreamRequest = sendRequest(targetUrl, { method: request.method, headers }, (upstreamResponse) => {
    response.writeHead(upstreamResponse.statusCode!, upstreamResponse.headers);
    upstreamResponse.pipe(response);
  });
  upstreamRequest.on('error', (error) => response.destroy(error));
  request.on('error', (error) => upstreamRequest.destroy(error));
  request.pipe(upstreamRequest);
}

/** Exports the preview and serves it on a free loopback port, with `apiUrl` proxied under `API_PATH`. */
export async function startPreviewServer(apiUrl: string) {
  await runExpo({
    projectDirectory: PREVIEW_DIRECTORY,
    args: ['export', '--platform', 'web'],
    environment: { EXPO_PUBLIC_API_URL: API_PATH },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  const serveFile = sirv(path.join(PREVIEW_DIRECTORY, 'dist'), { single: true });
  const server = createServer((request, response) => {
    if (!request.url?.startsWith(`${API_PATH}/`)) return serveFile(request, response);
    return proxyRequest(request, response, apiUrl + request.url.slice(API_PATH.length));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
