import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { deviceSecretStore } from '../deviceSecretStore';

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const OPTIONS = { requireAuthentication: true, authenticationPrompt: 'Unlock' } as const;

/** The format of expo-secure-store's AuthenticationException. */
function createPromptError(cause: string): Error {
  const message = `Call to function has been rejected.\n→ Caused by: Could not Authenticate the user: ${cause}`;
  return Object.assign(new Error(message), { code: 'ERR_AUTHENTICATION' });
}

test.each([
  ['User canceled the authentication. Cancel', 'cancelled'],
  ['Unknown error (code: 5). Fingerprint operation cancelled.', 'cancelled'],
  ['Timeout. Try again', 'cancelled'],
  ['Lockout. Too many attempts.', 'lockedOut'],
  ['Lockout permanent. Too many attempts.', 'lockedOut'],
])('maps the prompt error %j to %s on read and write', async (cause, reason) => {
  jest.mocked(getItemAsync).mockRejectedValue(createPromptError(cause));
  jest.mocked(setItemAsync).mockRejectedValue(createPromptError(cause));
  const expected = { name: 'AuthenticationFailed', reason };

  await expect(deviceSecretStore.getItemAsync('key', OPTIONS)).rejects.toMatchObject(expected);
  await expect(deviceSecretStore.setItemAsync('key', 'a', OPTIONS)).rejects.toMatchObject(expected);
});

test.each([
  createPromptError('No biometrics are currently enrolled'),
  Object.assign(new Error('Could not decrypt the value'), { code: 'ERR_DECRYPT' }),
])('passes through the error %#, which is not a dismissal', async (error) => {
  jest.mocked(getItemAsync).mockRejectedValue(error);

  await expect(deviceSecretStore.getItemAsync('key', OPTIONS)).rejects.toBe(error);
});

test('addresses an item through its own keychain service in every call', async () => {
  jest.mocked(getItemAsync).mockResolvedValue(null);
  jest.mocked(setItemAsync).mockResolvedValue();

  await deviceSecretStore.setItemAsync('key', 'value', OPTIONS);
  await deviceSecretStore.getItemAsync('key', OPTIONS);
  await deviceSecretStore.deleteItemAsync('key');

  const expectedOptions = { ...OPTIONS, keychainService: 'key' };
  expect(setItemAsync).toHaveBeenLastCalledWith('key', 'value', expectedOptions);
  expect(getItemAsync).toHaveBeenLastCalledWith('key', expectedOptions);
  expect(deleteItemAsync).toHaveBeenLastCalledWith('key', { keychainService: 'key' });
});
