import type { AppLifecycle } from '@/lib/AppLifecycle';
import {
  createStorageControllers,
  type StorageControllers,
} from '@/lib/history/createStorageControllers';
import type { StorageAdapters } from '@/lib/storage/storageAdapters';
import type { ScanRecord } from '@/lib/scan/scanRecord';

export interface StorageSession extends StorageControllers {
  setForeground(isForeground: boolean): void;
  saveRecords(records: ScanRecord[]): Promise<void>;
  getStatus(): string;
  /** The loaded records, oldest first; null for an unreadable row. */
  getRecords(): (ScanRecord | null)[];
}

/** Starts the storage controllers as an app launch does. */
export async function launchStorage(storage: StorageAdapters): Promise<StorageSession> {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isInForeground = true;
  const lifecycle: AppLifecycle = {
    isForeground: () => isInForeground,
    addForegroundListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  const { history, settings } = createStorageControllers(storage, lifecycle);
  await settings.load();
  await history.load();
  return {
    history,
    settings,
    setForeground(isForeground) {
      isInForeground = isForeground;
      listeners.forEach((listener) => listener(isForeground));
    },
    async saveRecords(records) {
      for (const record of records) {
        if (!(await history.saveRecord(record))) throw new Error(`${record.id} was not saved`);
      }
    },
    getStatus: () => history.store.getState().status,
    getRecords: () =>
      history.store
        .getState()
        .entries.map(({ record }) => record)
        .reverse(),
  };
}
