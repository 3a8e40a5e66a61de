import {
  AuthenticationFailed,
  type Authenticator,
  type CredentialKeyStore,
  type SecretOptions,
  type SecretStore,
} from '@/lib/storage/storageAdapters';

import { createMemoryBacking, type Backing } from './backing';

export interface FakePrompt {
  kind: 'biometric' | 'credential';
  title: string;
}

/** `lockedOut` is for a biometric prompt; a credential prompt treats it as `cancelled`. */
export type PromptResult = 'authenticated' | 'cancelled' | 'lockedOut';

export interface FakeDeviceSecurityOptions {
  /** Stands for the system prompt. By default every prompt succeeds. */
  showPrompt?: (prompt: FakePrompt) => Promise<PromptResult>;
  backing?: Backing;
}

interface DeviceState {
  hasScreenLock: boolean;
  hasStrongBiometric: boolean;
  secrets: Record<string, string>;
  biometricSecrets: Record<string, string>;
  credentialValue: string | null;
}

const STATE_NAME = 'fakeDeviceSecurity';
const AUTHENTICATION_VALIDITY_MS = 30_000;
const INITIAL_STATE: DeviceState = {
  hasScreenLock: true,
  hasStrongBiometric: true,
  secrets: {},
  biometricSecrets: {},
  credentialValue: null,
};

/** Models Android's screen lock, biometrics and Keystore. It encrypts nothing. */
export class FakeDeviceSecurity {
  /** Every prompt shown, oldest first. */
  readonly prompts: FakePrompt[] = [];
  showPrompt: (prompt: FakePrompt) => Promise<PromptResult>;

  private readonly backing: Backing;
  private authenticationTimeMs = -Infinity;

  constructor({ showPrompt, backing }: FakeDeviceSecurityOptions = {}) {
    this.showPrompt = showPrompt ?? (() => Promise.resolve('authenticated'));
    this.backing = backing ?? createMemoryBacking();
  }

  readonly authenticator: Authenticator = {
    hasScreenLock: async () => this.readState().hasScreenLock,
    hasStrongBiometric: async () => this.readState().hasStrongBiometric,
    authenticate: async (title) =>
      this.readState().hasScreenLock &&
      (await this.runPrompt({ kind: 'credential', title })) === 'authenticated',
  };

  readonly secretStore: SecretStore = {
    getItemAsync: async (name, options) => {
      const { secrets, biometricSecrets } = this.readState();
      if (!(name in biometricSecrets)) return secrets[name] ?? null;
      if (!options) throw new Error(`item ${name} was read without requireAuthentication`);
      await this.requireBiometric(options);
      return biometricSecrets[name];
    },
    setItemAsync: async (name, value, options) => {
      if (options) await this.requireBiometric(options);
      this.changeState((state) => {
        (options ? state.biometricSecrets : state.secrets)[name] = value;
      });
    },
    deleteItemAsync: async (name) =>
      this.changeState((state) => {
        delete state.secrets[name];
        delete state.biometricSecrets[name];
      }),
  };

  readonly credentialKeyStore: CredentialKeyStore = {
    hasValue: async () => this.readState().credentialValue !== null,
    readValue: async () => {
      const { credentialValue } = this.readState();
      if (credentialValue !== null) this.requireRecentAuthentication();
      return credentialValue;
    },
    writeValue: async (credentialValue) => {
      this.requireRecentAuthentication();
      this.assignState({ credentialValue });
    },
    deleteValue: async () => this.assignState({ credentialValue: null }),
  };

  /** Adds a fingerprint, and a screen lock if there is none. Invalidates biometric-bound items. */
  enrolBiometric(): void {
    this.assignState({ hasScreenLock: true, hasStrongBiometric: true, biometricSecrets: {} });
  }

  /** Invalidates biometric-bound items and keeps the screen lock. */
  removeBiometrics(): void {
    this.assignState({ hasStrongBiometric: false, biometricSecrets: {} });
  }

  /** Removes the biometrics too, and invalidates every item that is bound to authentication. */
  removeScreenLock(): void {
    this.removeBiometrics();
    this.assignState({ hasScreenLock: false, credentialValue: null });
  }

  /** Destroys every key, as when the database is copied to another device. */
  eraseKeystore(): void {
    this.assignState({ secrets: {}, biometricSecrets: {}, credentialValue: null });
  }

  private async runPrompt(prompt: FakePrompt): Promise<PromptResult> {
    this.prompts.push(prompt);
    const result = await this.showPrompt(prompt);
    if (result === 'authenticated') this.authenticationTimeMs = Date.now();
    return result;
  }

  private async requireBiometric({ authenticationPrompt: title }: SecretOptions): Promise<void> {
    if (!this.readState().hasStrongBiometric) throw new Error('no strong biometric is enrolled');
    const result = await this.runPrompt({ kind: 'biometric', title });
    if (result !== 'authenticated') throw new AuthenticationFailed(result);
  }

  private requireRecentAuthentication(): void {
    if (Date.now() - this.authenticationTimeMs > AUTHENTICATION_VALIDITY_MS) {
      throw new Error(`no authentication in the last ${AUTHENTICATION_VALIDITY_MS} ms`);
    }
  }

  private readState(): DeviceState {
    return JSON.parse(this.backing.getItem(STATE_NAME) ?? JSON.stringify(INITIAL_STATE));
  }

  private changeState(change: (state: DeviceState) => void): void {
    const state = this.readState();
    change(state);
    this.backing.setItem(STATE_NAME, JSON.stringify(state));
  }

  private assignState(values: Partial<DeviceState>): void {
    this.changeState((state) => Object.assign(state, values));
  }
}
