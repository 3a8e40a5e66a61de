import type { AppLifecycle } from '@/lib/AppLifecycle';
import { createSettingsController } from '@/lib/settings/createSettingsController';
import type { SettingsController } from '@/lib/settings/SettingsController';

import { EncryptedHistory } from './EncryptedHistory';
import type { HistoryController } from './HistoryController';
import type { StorageAdapters } from '@/lib/storage/storageAdapters';

export interface StorageControllers {
  history: HistoryController;
  settings: SettingsController;
}

export function createStorageControllers(
  storage: StorageAdapters,
  lifecycle: AppLifecycle,
): StorageControllers {
  const settings = createSettingsController(storage);
  return { history: new EncryptedHistory(storage, settings, lifecycle), settings };
}
