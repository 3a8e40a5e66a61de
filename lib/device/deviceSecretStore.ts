import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { AuthenticationFailed, type SecretStore } from '@/lib/history/storageAdapters';

/** expo-secure-store has one code for every prompt error, and names the cause in the message. */
const AUTHENTICATION_ERROR_CODE = 'ERR_AUTHENTICATION';
const LOCKOUT_PATTERN = /user: Lockout/;
/** Code 5 is BiometricPrompt.ERROR_CANCELED: the screen locked or the app left the foreground. */
const DISMISSAL_PATTERN = /user: (User canceled|Timeout|Unknown error \(code: 5\))/;

function throwMappedError(error: Error & { code?: string }): never {
  if (error.code === AUTHENTICATION_ERROR_CODE) {
    if (LOCKOUT_PATTERN.test(error.message)) throw new AuthenticationFailed('lockedOut');
    if (DISMISSAL_PATTERN.test(error.message)) throw new AuthenticationFailed('cancelled');
  }
  throw error;
}

/**
 * Each item has its own keychain service, and so its own Keystore key: replacing an invalidated key
 * deletes the other items of its service.
 */
export const deviceSecretStore: SecretStore = {
  getItemAsync: (name, options) =>
    getItemAsync(name, { ...options, keychainService: name }).catch(throwMappedError),
  setItemAsync: (name, value, options) =>
    setItemAsync(name, value, { ...options, keychainService: name }).catch(throwMappedError),
  deleteItemAsync: (name) => deleteItemAsync(name, { keychainService: name }),
};
