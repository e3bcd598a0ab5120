import axios from 'axios';

import { createFakeServer, type FakeRequest } from './fake-server';

function createFakeTokenStore() {
  let storedToken: string | null = null;
  return {
    readToken: jest.fn(async () => storedToken),
    writeToken: jest.fn(async (token: string) => {
      storedToken = token;
    }),
    deleteToken: jest.fn(async () => {
      storedToken = null;
    }),
  };
}

function createFakeNetworkMonitor() {
  const listeners = new Set<() => void>();
  let isOffline = false;
  return {
    isOffline: async () => isOffline,
    subscribeToReconnect: (listener: () => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOffline: (newIsOffline: boolean) => {
      isOffline = newIsOffline;
      if (!isOffline) listeners.forEach((listener) => listener());
    },
  };
}

/** Mock `transport` to lose, delay or replace a request or its response. */
export function createBackupTestServices(server = createFakeServer()) {
  const transport = jest.fn(async (request: FakeRequest) => server.handleRequest(request));
  const httpClient = axios.create({
    adapter: (config) =>
      new Promise((resolve, reject) => {
        config.signal.addEventListener('abort', reject);
        const route = `${config.method.toUpperCase()} ${config.url}`;
        transport({ route, headers: config.headers.toJSON(), body: config.data }).then(
          ({ status, headers = {}, body = '' }) => resolve({ status, statusText: '', headers, data: body, config }),
          reject,
        );
      }),
  });
  return {
    server,
    transport,
    httpClient,
    tokenStore: createFakeTokenStore(),
    networkMonitor: createFakeNetworkMonitor(),
  };
}
