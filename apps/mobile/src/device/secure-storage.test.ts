import { setItemAsync } from 'expo-secure-store';

import { createSecureStorage } from './secure-storage.ts';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
}));

test('a value is readable on a locked device and is not restored to another', async () => {
  await createSecureStorage().setItem('tokens', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('tokens', 'value', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
