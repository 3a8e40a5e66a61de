import type { ReadonlyStore } from '@/lib/store';

import type { Settings } from './settings';

export interface SettingsState {
  /** `unavailable`: the encrypted settings could not be read, so they show their defaults. */
  status: 'loading' | 'ready' | 'unavailable';
  settings: Settings;
}

export interface SettingsController {
  readonly store: ReadonlyStore<SettingsState>;
  load(): Promise<void>;
  /**
   * Applies `changes` at once, except `retention`, which applies only when stored, and resolves to
   * whether they were stored. Screens change `biometricLock` and `retention` through
   * HistoryController, and the overlay fields through OverlayController.
   */
  update(changes: Partial<Settings>): Promise<boolean>;
}
