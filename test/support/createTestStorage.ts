import { createFakeStorage, type FakeStorage } from '@/dev/fakes/storage/createFakeStorage';
import { nodeCipher } from '@/scripts/node/nodeCipher';

import { InMemoryHistoryStore } from './InMemoryHistoryStore';

export type TestStorage = FakeStorage<InMemoryHistoryStore>;

/** A fresh installation whose prompts succeed. Reusing the result models an app restart. */
export function createTestStorage(): TestStorage {
  return createFakeStorage(new InMemoryHistoryStore(), nodeCipher);
}
