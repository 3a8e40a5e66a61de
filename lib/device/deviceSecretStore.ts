import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { randomUUID } from 'react-native-quick-crypto';

import {
  AuthenticationFailed,
  type SecretOptions,
  type SecretStore,
} from '@/lib/storage/storageAdapters';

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

function readUnboundItem(name: string): Promise<string | null> {
  return getItemAsync(name, { keychainService: name });
}

function writeUnboundItem(name: string, value: string): Promise<void> {
  return setItemAsync(name, value, { keychainService: name });
}

/** Names the unbound item that holds the keychain service of the biometric item `name`. */
function getServiceItemName(name: string): string {
  return `${name}.keychainService`;
}

/** Without a service item, the service is `name`. That includes a biometric item of version 1.0. */
async function readKeychainService(name: string): Promise<string> {
  return (await readUnboundItem(getServiceItemName(name))) ?? name;
}

async function readBiometricItem(name: string, options: SecretOptions): Promise<string | null> {
  const keychainService = await readKeychainService(name);
  return getItemAsync(name, { ...options, keychainService }).catch(throwMappedError);
}

/**
 * Uses a new keychain service, and so a new Keystore key. On Android 10 and 11, removing the screen
 * lock leaves the old key unloadable, and expo-secure-store then neither replaces nor deletes it.
 */
async function writeBiometricItem(
  name: string,
  value: string,
  options: SecretOptions,
): Promise<void> {
  const previousService = await readKeychainService(name);
  const keychainService = `${name}.${randomUUID()}`;
  await setItemAsync(name, value, { ...options, keychainService }).catch(throwMappedError);
  await writeUnboundItem(getServiceItemName(name), keychainService);
  await deleteItemAsync(name, { keychainService: previousService });
}

async function deleteItem(name: string): Promise<void> {
  const serviceItemName = getServiceItemName(name);
  await deleteItemAsync(name, { keychainService: await readKeychainService(name) });
  await deleteItemAsync(serviceItemName, { keychainService: serviceItemName });
}

/** No two items share a keychain service, so the loss of one Keystore key affects one item. */
export const deviceSecretStore: SecretStore = {
  getItemAsync: (name, options) =>
    options ? readBiometricItem(name, options) : readUnboundItem(name),
  setItemAsync: (name, value, options) =>
    options ? writeBiometricItem(name, value, options) : writeUnboundItem(name, value),
  deleteItemAsync: deleteItem,
};
