import { FakeSecureStore } from '@/test/android/FakeSecureStore';

import { deviceSecretStore } from '../deviceSecretStore';

let mockStore: FakeSecureStore;

jest.mock('expo-secure-store', () => ({
  getItemAsync: (name: string, options: object) => mockStore.getItemAsync(name, options),
  setItemAsync: (name: string, value: string, options: object) =>
    mockStore.setItemAsync(name, value, options),
  deleteItemAsync: (name: string, options: object) => mockStore.deleteItemAsync(name, options),
}));
jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));

const OPTIONS = { requireAuthentication: true, authenticationPrompt: 'Unlock' } as const;
const CANCELLATION = 'User canceled the authentication. Cancel';

const readItem = () => deviceSecretStore.getItemAsync('key', OPTIONS);
const writeItem = (value: string) => deviceSecretStore.setItemAsync('key', value, OPTIONS);

/** The format of expo-secure-store's AuthenticationException. */
function createPromptError(cause: string): Error {
  const message = `Call to function has been rejected.\n→ Caused by: Could not Authenticate the user: ${cause}`;
  return Object.assign(new Error(message), { code: 'ERR_AUTHENTICATION' });
}

async function cancelWrite(value: string): Promise<void> {
  mockStore.promptError = createPromptError(CANCELLATION);
  await expect(writeItem(value)).rejects.toThrow('cancelled');
  mockStore.promptError = null;
}

beforeEach(() => {
  mockStore = new FakeSecureStore();
});

describe('a prompt error', () => {
  test.each([
    [CANCELLATION, 'cancelled'],
    ['Unknown error (code: 5). Fingerprint operation cancelled.', 'cancelled'],
    ['Timeout. Try again', 'cancelled'],
    ['Lockout. Too many attempts.', 'lockedOut'],
    ['Lockout permanent. Too many attempts.', 'lockedOut'],
  ])('%j is mapped to %s on read and write', async (cause, reason) => {
    await writeItem('value');
    mockStore.promptError = createPromptError(cause);
    const expected = { name: 'AuthenticationFailed', reason };

    await expect(readItem()).rejects.toMatchObject(expected);
    await expect(writeItem('value')).rejects.toMatchObject(expected);
  });

  test.each([
    createPromptError('No biometrics are currently enrolled'),
    Object.assign(new Error('Could not decrypt the value'), { code: 'ERR_DECRYPT' }),
  ])('that is not a dismissal is passed through (%#)', async (error) => {
    await writeItem('value');
    mockStore.promptError = error;

    await expect(readItem()).rejects.toBe(error);
  });
});

describe('a biometric item', () => {
  test('can be written again after the screen lock is replaced', async () => {
    await writeItem('old');
    mockStore.replaceScreenLock();

    await writeItem('new');

    expect(await readItem()).toBe('new');
  });

  test('can be written when the screen lock was replaced after a cancelled write', async () => {
    await cancelWrite('old');
    mockStore.replaceScreenLock();

    await writeItem('new');

    expect(await readItem()).toBe('new');
  });

  test('keeps its value when a write is cancelled', async () => {
    await writeItem('old');

    await cancelWrite('new');

    expect(await readItem()).toBe('old');
  });

  test('leaves nothing stored after two writes and a deletion', async () => {
    await writeItem('old');
    await writeItem('new');

    await deviceSecretStore.deleteItemAsync('key');

    expect(mockStore.items.size).toBe(0);
  });
});

describe.each([
  ['biometric', OPTIONS],
  ['unbound', undefined],
])('a %s item of version 1.0, whose keychain service is its name', (_kind, options) => {
  beforeEach(() => mockStore.setItemAsync('key', 'value', { ...options, keychainService: 'key' }));

  test('is read', async () => {
    expect(await deviceSecretStore.getItemAsync('key', options)).toBe('value');
  });

  test('is deleted', async () => {
    await deviceSecretStore.deleteItemAsync('key');

    expect(mockStore.items.size).toBe(0);
  });
});
