import { FakeLifecycle } from '@/dev/fakes/FakeLifecycle';
import type { FakeStorage } from '@/dev/fakes/storage/createFakeStorage';
import { createStorageControllers } from '@/lib/history/createStorageControllers';
import type { ScanRecord } from '@/lib/scan/scanRecord';
import type { Settings } from '@/lib/settings/settings';

export interface StorageSeed {
  /** Onboarding is done unless this says otherwise. */
  settings?: Partial<Settings>;
  /** Oldest first. */
  records?: ScanRecord[];
  isLocked?: boolean;
}

/** Leaves `storage` as an earlier launch of the app would have. */
export async function seedStorage(storage: FakeStorage, seed: StorageSeed): Promise<void> {
  const { history, settings } = createStorageControllers(storage, new FakeLifecycle());
  await settings.load();
  await history.load();
  await settings.update({ onboardingDone: true, ...seed.settings });
  for (const record of seed.records ?? []) await history.saveRecord(record);
  if (seed.isLocked) await history.setLockEnabled(true);
  storage.security.prompts.length = 0;
}
