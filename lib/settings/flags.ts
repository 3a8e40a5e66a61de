import type { FlagStore } from '@/lib/storage/storageAdapters';

import { settingsSchema, type Settings } from './settings';

/** The only settings that are stored unencrypted, by item name. Each value is a JSON object. */
const FLAG_SCHEMAS = {
  onboardingDone: settingsSchema.pick({ onboardingDone: true }),
  overlayEnabled: settingsSchema.pick({ overlayEnabled: true }),
  overlayPosition: settingsSchema.pick({ overlayX: true, overlayY: true }),
};

/** Omits a flag that is unreadable, which then has its default. */
export async function readFlags(flagStore: FlagStore): Promise<Partial<Settings>> {
  const flags: Partial<Settings> = {};
  for (const [name, schema] of Object.entries(FLAG_SCHEMAS)) {
    try {
      Object.assign(flags, schema.parse(JSON.parse((await flagStore.getItem(name)) ?? '{}')));
    } catch (error) {
      console.warn(`flag ${name} is unreadable`, error);
    }
  }
  return flags;
}

/** Writes, from `settings`, each flag that contains one of `changedKeys`. */
export async function writeFlags(
  flagStore: FlagStore,
  settings: Settings,
  changedKeys: string[],
): Promise<void> {
  for (const [name, schema] of Object.entries(FLAG_SCHEMAS)) {
    if (changedKeys.some((key) => key in schema.shape)) {
      await flagStore.setItem(name, JSON.stringify(schema.parse(settings)));
    }
  }
}
