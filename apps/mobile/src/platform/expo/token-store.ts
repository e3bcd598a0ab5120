import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TokenStore } from '../backup-services';

const TOKEN_KEY = 'backupToken';
// The default accessibility would fail every background backup on a locked phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  readToken: () => getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
  deleteToken: () => deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
