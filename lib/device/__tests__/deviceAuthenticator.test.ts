import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { credentialKeyModule } from '@/modules/credential-key';

import { deviceAuthenticator } from '../deviceAuthenticator';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({}));
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@/modules/credential-key', () => ({
  credentialKeyModule: { confirmDeviceCredential: jest.fn() },
}));

afterEach(() => jest.resetAllMocks());

test('uses the device credential screen on Android 10', async () => {
  Object.assign(Platform, { Version: 29 });
  jest.mocked(credentialKeyModule.confirmDeviceCredential).mockResolvedValue(true);

  expect(await deviceAuthenticator.authenticate('Unlock')).toBe(true);
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('accepts no weak biometric from Android 11', async () => {
  Object.assign(Platform, { Version: 30 });
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await deviceAuthenticator.authenticate('Unlock')).toBe(false);
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    biometricsSecurityLevel: 'strong',
  });
});
