import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { canUseBiometricAuthentication } from 'expo-secure-store';
import { Platform } from 'react-native';

import type { Authenticator } from '@/lib/storage/storageAdapters';
import { credentialKeyModule } from '@/modules/credential-key';

const ANDROID_11_API_LEVEL = 30;

export const deviceAuthenticator: Authenticator = {
  hasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  hasStrongBiometric: async () => canUseBiometricAuthentication(),
  async authenticate(promptMessage) {
    // On Android 10, a prompt for a strong biometric or the device credential crashes the app.
    if (Number(Platform.Version) < ANDROID_11_API_LEVEL) {
      return credentialKeyModule.confirmDeviceCredential(promptMessage);
    }
    const result = await authenticateAsync({ promptMessage, biometricsSecurityLevel: 'strong' });
    return result.success;
  },
};
