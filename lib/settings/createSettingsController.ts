import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '@/lib/createTaskQueue';
import type { StorageAdapters } from '@/lib/storage/storageAdapters';

import { readFlags, writeFlags } from './flags';
import { DEFAULT_SETTINGS, type Retention, type Settings } from './settings';
import type { SettingsController, SettingsState } from './SettingsController';
import { readSettingsRow, settingsRowSchema, writeSettingsRow } from './settingsRow';

/** The damaged row may have said `all`, so its replacement must not delete any record. */
const DAMAGED_ROW_REPLACEMENT: Partial<Settings> = { retention: 'all' };

export function createSettingsController(storage: StorageAdapters): SettingsController {
  const store = createStore<SettingsState>(() => ({
    status: 'loading',
    settings: DEFAULT_SETTINGS,
  }));
  const enqueue = createTaskQueue();
  /** Changes since launch. They override stored values, so they last even if a write failed. */
  const sessionChanges: Partial<Settings> = {};

  function publishSettings(values: Partial<Settings>, status = store.getState().status): void {
    const settings = { ...store.getState().settings, ...values, ...sessionChanges };
    store.setState({ status, settings });
  }

  async function updateRow(retention: Retention | undefined): Promise<void> {
    const row = settingsRowSchema.parse({
      ...((await readSettingsRow(storage)) ?? DAMAGED_ROW_REPLACEMENT),
      ...sessionChanges,
      ...(retention && { retention }),
    });
    await writeSettingsRow(storage, row);
    publishSettings(row, 'ready');
  }

  return {
    store,
    load: () =>
      enqueue(async () => {
        const flags = await readFlags(storage.flagStore);
        const row = await readSettingsRow(storage).catch((error: unknown) => {
          console.warn('settings read failed', error);
          return null;
        });
        publishSettings({ ...flags, ...row }, row ? 'ready' : 'unavailable');
      }),
    update(changes) {
      // Retention deletes records, so it takes effect only once it is stored.
      const { retention, ...immediateChanges } = changes;
      Object.assign(sessionChanges, immediateChanges);
      publishSettings({});

      const changedKeys = Object.keys(changes);
      return enqueue(async () => {
        await writeFlags(storage.flagStore, store.getState().settings, changedKeys);
        if (changedKeys.some((key) => key in settingsRowSchema.shape)) await updateRow(retention);
        return true;
      }).catch((error: unknown) => {
        console.warn(`settings write failed for ${changedKeys.join(', ')}`, error);
        return false;
      });
    },
  };
}
