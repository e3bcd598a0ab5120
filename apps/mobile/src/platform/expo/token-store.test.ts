import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { tokenStore } from './token-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('writes a token that a locked phone can read in the background', async () => {
  await tokenStore.writeToken('token');

  expect(setItemAsync).toHaveBeenCalledWith('backupToken', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});

it('rejects while the keychain is locked, instead of reporting no token', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(tokenStore.readToken()).rejects.toThrow('User interaction is not allowed');
});
