import type { Cipher } from './Cipher';
import type { HistoryStore } from './HistoryStore';

/** A biometric prompt ended without authenticating the user. The stored item is intact. */
export class AuthenticationFailed extends Error {
  override name = 'AuthenticationFailed';

  /** `lockedOut`: Android refuses biometrics after too many attempts. `cancelled`: any dismissal. */
  constructor(readonly reason: 'cancelled' | 'lockedOut') {
    super(`biometric authentication failed: ${reason}`);
  }
}

/** The system prompts that return no key (expo-local-authentication). */
export interface Authenticator {
  /** True when a PIN, pattern or password is set. */
  hasScreenLock(): Promise<boolean>;
  /** True when a class 3 biometric is enrolled (`SecureStore.canUseBiometricAuthentication`). */
  hasStrongBiometric(): Promise<boolean>;
  /**
   * Prompts for the device credential. It may also accept a strong biometric, never a weak one,
   * because success must authorise CredentialKeyStore. The prompt may be another Activity, which
   * sends the app to the background. Resolves to false on failure, cancellation or no screen lock.
   */
  authenticate(promptMessage: string): Promise<boolean>;
}

/** With `requireAuthentication`, an access shows a biometric prompt titled `authenticationPrompt`. */
export interface SecretOptions {
  requireAuthentication: true;
  authenticationPrompt: string;
}

/**
 * Strings encrypted by the Android Keystore (expo-secure-store). Each write is atomic. A name is
 * always read and written with `options`, or always without.
 *
 * An access with `options` rejects with AuthenticationFailed when the user dismisses the prompt or
 * is locked out. Any other rejection means that the Keystore refused.
 */
export interface SecretStore {
  /** Resolves to null, without a prompt, when the item is missing or its key was invalidated. */
  getItemAsync(name: string, options?: SecretOptions): Promise<string | null>;
  setItemAsync(name: string, value: string, options?: SecretOptions): Promise<void>;
  /** Never prompts. Resolves when the item is missing. */
  deleteItemAsync(name: string): Promise<void>;
}

/**
 * One string, wrapped by a time-bound Keystore key (modules/credential-key). The device credential
 * or a strong biometric authorises the key for about 30 s. It survives a biometric enrolment change
 * and is invalidated by removing the screen lock. No method prompts.
 */
export interface CredentialKeyStore {
  /**
   * True when a value is stored and its Keystore key is neither missing nor permanently
   * invalidated. Needs no authentication and no Activity: it runs before each save. It must reject,
   * not resolve to false, on a transient Keystore error, because false means that the history is lost.
   */
  hasValue(): Promise<boolean>;
  /** Resolves to null when `hasValue` is false. Rejects without a recent authentication. */
  readValue(): Promise<string | null>;
  /**
   * Replaces the value, and an invalidated Keystore key, and resolves once the value is on disk.
   * Called straight after a biometric prompt; rejects without a recent authentication.
   */
  writeValue(value: string): Promise<void>;
  /** Deletes the value and its Keystore key. Resolves when neither exists. */
  deleteValue(): Promise<void>;
}

/** Unencrypted, non-sensitive flags. AsyncStorage satisfies it. */
export interface FlagStore {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
}

/** The hardware boundary of the history and the settings. */
export interface StorageAdapters {
  /** With expo-sqlite: `createSqlHistoryStore(() => openDatabaseAsync(DATABASE_NAME))`. */
  historyStore: HistoryStore;
  authenticator: Authenticator;
  secretStore: SecretStore;
  credentialKeyStore: CredentialKeyStore;
  flagStore: FlagStore;
  cipher: Cipher;
}
