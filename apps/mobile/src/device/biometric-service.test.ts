import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { createBiometricService } from './biometric-service.ts';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
}));

function authenticateWith(securityLevel, promptResult) {
  getEnrolledLevelAsync.mockResolvedValue(securityLevel);
  authenticateAsync.mockResolvedValue(promptResult);
  return createBiometricService().authenticateUser('Unlock');
}

test('a device with only a passcode authenticates', async () => {
  expect(await authenticateWith(SecurityLevel.SECRET, { success: true })).toBe('authenticated');
});

test('the prompt keeps the passcode as a fallback', async () => {
  await authenticateWith(SecurityLevel.BIOMETRIC_STRONG, { success: true });

  expect(authenticateAsync.mock.lastCall[0]).not.toHaveProperty('disableDeviceFallback');
});

test.each(['user_cancel', 'lockout', 'not_available', 'not_enrolled'])(
  'error=%s fails on a device that has a passcode',
  async (error) => {
    expect(await authenticateWith(SecurityLevel.SECRET, { success: false, error })).toBe('failed');
  },
);

test('a device without a passcode is unavailable', async () => {
  expect(await authenticateWith(SecurityLevel.NONE)).toBe('unavailable');
});
