import type { AxiosInstance } from 'axios';

export interface TokenStore {
  /** Returns null when signed out. Rejects while the keychain is locked, which means "retry later". */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface NetworkMonitor {
  /** True only if the device is known to have no connection. Otherwise a request is worth attempting. */
  isOffline: () => Promise<boolean>;
  /** Returns the function that removes `listener`. */
  subscribeToReconnect: (listener: () => void) => () => void;
}

export interface BackupServices {
  /** Has the server's address as its `baseURL`. */
  httpClient: AxiosInstance;
  tokenStore: TokenStore;
  networkMonitor: NetworkMonitor;
}
