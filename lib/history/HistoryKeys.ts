import { fromByteArray, toByteArray } from 'base64-js';

import { createTaskQueue } from '@/lib/createTaskQueue';

import { generateKeyPair, type KeyPair } from './recordEncryption';
import {
  AuthenticationFailed,
  type SecretOptions,
  type StorageAdapters,
} from '@/lib/storage/storageAdapters';

const UNBOUND_KEY_PAIR_NAME = 'history.keyPair';
const BIOMETRIC_KEY_PAIR_NAME = 'history.biometricKeyPair';
const PUBLIC_KEY_NAME = 'history.publicKey';

export type KeyState =
  | { lock: 'off'; publicKey: Uint8Array; keyPair: KeyPair }
  | { lock: 'on'; publicKey: Uint8Array }
  | { lock: 'keyLost'; wasEnabled: boolean };

export type BiometricRead =
  | { status: 'read'; keyPair: KeyPair }
  | { status: AuthenticationFailed['reason'] | 'invalidated' | 'refused' };

function serializeKeyPair({ publicKey, privateKey }: KeyPair): string {
  return `${fromByteArray(publicKey)}.${fromByteArray(privateKey)}`;
}

function parseKeyPair(text: string): KeyPair {
  const [publicKey, privateKey] = text.split('.').map(toByteArray);
  return { publicKey, privateKey };
}

function createPromptOptions(authenticationPrompt: string): SecretOptions {
  return { requireAuthentication: true, authenticationPrompt };
}

/**
 * The stored copies of the history key. The lock is off exactly when the unbound copy exists, so
 * one atomic write or delete commits a lock change, and a crash leaves the old or the new state.
 */
export class HistoryKeys {
  /** Keeps `readState` from observing a change in progress. No queued task waits for a prompt. */
  private readonly enqueue = createTaskQueue();

  constructor(private readonly storage: StorageAdapters) {}

  /** Never prompts. Generates the key pair on first use, and never while rows exist. */
  readState(): Promise<KeyState> {
    const { secretStore, credentialKeyStore, historyStore, cipher } = this.storage;
    return this.enqueue(async () => {
      const unboundText = await secretStore.getItemAsync(UNBOUND_KEY_PAIR_NAME);
      if (unboundText !== null) {
        const keyPair = parseKeyPair(unboundText);
        return { lock: 'off', publicKey: keyPair.publicKey, keyPair };
      }

      const publicKeyText = await secretStore.getItemAsync(PUBLIC_KEY_NAME);
      if (publicKeyText !== null) {
        // Only removing the screen lock invalidates this copy, and that invalidates the other too.
        return (await credentialKeyStore.hasValue())
          ? { lock: 'on', publicKey: toByteArray(publicKeyText) }
          : { lock: 'keyLost', wasEnabled: true };
      }

      if ((await historyStore.countRecords()) > 0) return { lock: 'keyLost', wasEnabled: false };
      const keyPair = generateKeyPair(cipher);
      await secretStore.setItemAsync(UNBOUND_KEY_PAIR_NAME, serializeKeyPair(keyPair));
      return { lock: 'off', publicKey: keyPair.publicKey, keyPair };
    });
  }

  async readBiometricCopy(prompt: string): Promise<BiometricRead> {
    const options = createPromptOptions(prompt);
    try {
      const text = await this.storage.secretStore.getItemAsync(BIOMETRIC_KEY_PAIR_NAME, options);
      if (text === null) return { status: 'invalidated' };
      return { status: 'read', keyPair: parseKeyPair(text) };
    } catch (error) {
      if (error instanceof AuthenticationFailed) return { status: error.reason };
      console.warn('Keystore refused the biometric copy of the history key', error);
      return { status: 'refused' };
    }
  }

  /** Resolves to null when the user fails the prompt or the copy was invalidated. */
  async readCredentialCopy(prompt: string): Promise<KeyPair | null> {
    if (!(await this.storage.authenticator.authenticate(prompt))) return null;
    const text = await this.storage.credentialKeyStore.readValue();
    return text === null ? null : parseKeyPair(text);
  }

  /** Prompts for a biometric, and rejects with AuthenticationFailed when that fails. */
  writeBiometricCopy(keyPair: KeyPair, prompt: string): Promise<void> {
    return this.storage.secretStore.setItemAsync(
      BIOMETRIC_KEY_PAIR_NAME,
      serializeKeyPair(keyPair),
      createPromptOptions(prompt),
    );
  }

  async enableLock(keyPair: KeyPair, prompt: string): Promise<void> {
    const { secretStore, credentialKeyStore } = this.storage;
    await this.writeBiometricCopy(keyPair, prompt);
    await this.enqueue(async () => {
      const text = serializeKeyPair(keyPair);
      await credentialKeyStore.writeValue(text);
      if ((await credentialKeyStore.readValue()) !== text) {
        throw new Error('credential copy of the history key did not read back');
      }
      await secretStore.setItemAsync(PUBLIC_KEY_NAME, fromByteArray(keyPair.publicKey));
      await secretStore.deleteItemAsync(UNBOUND_KEY_PAIR_NAME);
    });
  }

  disableLock(keyPair: KeyPair): Promise<void> {
    return this.enqueue(async () => {
      await this.storage.secretStore.setItemAsync(UNBOUND_KEY_PAIR_NAME, serializeKeyPair(keyPair));
      // Leftover copies are ignored while the unbound copy exists, and `enableLock` replaces them.
      await this.deleteLockItems().catch(console.warn);
    });
  }

  /** Deletes every copy. The caller deletes the rows first. */
  deleteAllCopies(): Promise<void> {
    return this.enqueue(async () => {
      await this.deleteLockItems();
      await this.storage.secretStore.deleteItemAsync(UNBOUND_KEY_PAIR_NAME);
    });
  }

  private async deleteLockItems(): Promise<void> {
    await this.storage.secretStore.deleteItemAsync(PUBLIC_KEY_NAME);
    await this.storage.secretStore.deleteItemAsync(BIOMETRIC_KEY_PAIR_NAME);
    await this.storage.credentialKeyStore.deleteValue();
  }
}
