import type { SecureStoreOptions } from 'expo-secure-store';

/** Models how expo-secure-store addresses items and Keystore keys on Android 10 and 11. */
export class FakeSecureStore {
  /** Values by keychain service and name. */
  readonly items = new Map<string, string>();
  /** While set, every biometric prompt rejects with it. */
  promptError: Error | null = null;

  /** The library creates a service's biometric key before it prompts, and never deletes it. */
  private readonly biometricServices = new Set<string | undefined>();
  private unloadableServices = new Set<string | undefined>();

  async getItemAsync(name: string, options: SecureStoreOptions = {}): Promise<string | null> {
    const value = this.items.get(`${options.keychainService}-${name}`);
    if (value === undefined) return null;
    this.authorizeAccess(options);
    return value;
  }

  async setItemAsync(name: string, value: string, options: SecureStoreOptions = {}): Promise<void> {
    this.authorizeAccess(options);
    this.items.set(`${options.keychainService}-${name}`, value);
  }

  async deleteItemAsync(name: string, options: SecureStoreOptions = {}): Promise<void> {
    this.items.delete(`${options.keychainService}-${name}`);
  }

  /** Removes the screen lock and sets a new one. */
  replaceScreenLock(): void {
    this.unloadableServices = new Set(this.biometricServices);
  }

  private authorizeAccess({ requireAuthentication, keychainService }: SecureStoreOptions): void {
    if (!requireAuthentication) return;
    if (this.unloadableServices.has(keychainService)) {
      throw new Error('User changed or deleted their auth credentials');
    }
    this.biometricServices.add(keychainService);
    if (this.promptError) throw this.promptError;
  }
}
