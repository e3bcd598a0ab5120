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

export function createBackupTestServices() {
  return { tokenStore: createFakeTokenStore(), networkMonitor: createFakeNetworkMonitor() };
}
