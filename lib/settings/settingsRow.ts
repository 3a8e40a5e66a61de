import { fromByteArray, toByteArray } from 'base64-js';
import type { z } from 'zod';

import { AES_KEY_BYTES, openEnvelope, sealEnvelope } from '@/lib/storage/envelope';
import type { StorageAdapters } from '@/lib/storage/storageAdapters';

import { settingsSchema } from './settings';

const KEY_NAME = 'settings.key';
const ENVELOPE_CONTEXT = ['settings'];

export const settingsRowSchema = settingsSchema.pick({
  defaultDepth: true,
  biometricLock: true,
  retention: true,
});
export type SettingsRow = z.infer<typeof settingsRowSchema>;

/**
 * Resolves to the defaults before the first write, and to null when the row is damaged or its key is
 * gone. Rejects when the database or the Keystore cannot be reached, which may be transient.
 */
export async function readSettingsRow(storage: StorageAdapters): Promise<SettingsRow | null> {
  const payload = await storage.historyStore.readSettings();
  if (payload === null) return settingsRowSchema.parse({});
  const keyText = await storage.secretStore.getItemAsync(KEY_NAME);
  if (keyText === null) return null;
  try {
    const value = openEnvelope(storage.cipher, toByteArray(keyText), ENVELOPE_CONTEXT, payload);
    return settingsRowSchema.parse(value);
  } catch (error) {
    console.warn('settings row failed authentication or validation', error);
    return null;
  }
}

export async function writeSettingsRow(storage: StorageAdapters, row: SettingsRow): Promise<void> {
  const { secretStore, historyStore, cipher } = storage;
  let keyText = await secretStore.getItemAsync(KEY_NAME);
  if (keyText === null) {
    keyText = fromByteArray(cipher.randomBytes(AES_KEY_BYTES));
    await secretStore.setItemAsync(KEY_NAME, keyText);
  }
  const payload = sealEnvelope(cipher, toByteArray(keyText), ENVELOPE_CONTEXT, row);
  await historyStore.writeSettings(payload);
}
