import type { Cipher } from '@/lib/storage/Cipher';
import type { HistoryStore } from '@/lib/storage/HistoryStore';
import type { StorageAdapters } from '@/lib/storage/storageAdapters';

import { createFakeFlagStore } from './backing';
import { FakeDeviceSecurity, type FakeDeviceSecurityOptions } from './FakeDeviceSecurity';

export interface FakeStorage<Store extends HistoryStore = HistoryStore> extends StorageAdapters {
  historyStore: Store;
  /** Scripts the prompts, the enrolment and the screen lock. */
  security: FakeDeviceSecurity;
}

/** Completes a database and a cipher with a fake Keystore, fake prompts and a fake flag store. */
export function createFakeStorage<Store extends HistoryStore>(
  historyStore: Store,
  cipher: Cipher,
  options: FakeDeviceSecurityOptions = {},
): FakeStorage<Store> {
  const security = new FakeDeviceSecurity(options);
  const { authenticator, secretStore, credentialKeyStore } = security;
  const flagStore = createFakeFlagStore(options.backing);
  return {
    historyStore,
    cipher,
    security,
    authenticator,
    secretStore,
    credentialKeyStore,
    flagStore,
  };
}
