import axios from 'axios';

import type { BackupServices } from '@/platform/backup-services';

const TOKEN_KEY = 'backupToken';

export const browserBackupServices: BackupServices = {
  httpClient: axios.create({ baseURL: process.env.EXPO_PUBLIC_API_URL }),
  tokenStore: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  networkMonitor: {
    isOffline: async () => !navigator.onLine,
    subscribeToReconnect: (listener) => {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  },
};
