import type { ScanRecord } from '@/lib/scan/scanRecord';
import type { Retention } from '@/lib/settings/settings';
import type { ReadonlyStore } from '@/lib/store';

export interface HistoryEntry {
  id: string;
  createdAt: string;
  /** Null when the row failed authentication or validation. */
  record: ScanRecord | null;
}

export type HistoryStatus =
  | 'loading'
  | 'ready'
  | 'locked'
  | 'credentialRequired' // the biometric key was invalidated; the device credential can unlock
  | 'keyLost' // only `clearAll` is possible
  | 'unavailable'; // the database cannot be reached

export interface HistoryState {
  status: HistoryStatus;
  /** The pages decrypted so far, newest first. Empty unless `status` is `ready`. */
  entries: HistoryEntry[];
  hasMore: boolean;
  /** Whether the database had no record when last read. Needs no key, so it holds while locked. */
  isEmpty: boolean;
}

export type ChangeOutcome = 'changed' | 'authenticationFailed' | 'storageFailed';
export type LockSupport = 'supported' | 'noScreenLock' | 'noStrongBiometric';

/** No method rejects: failures are reported in the result or in `store`. */
export interface HistoryController {
  readonly store: ReadonlyStore<HistoryState>;
  /** Reads the first page, or finds the history locked. Never prompts. Also retries `unavailable`. */
  load(): Promise<void>;
  loadNextPage(): Promise<void>;
  /**
   * Prompts for a biometric or the device credential. Resolves to false when the user fails or
   * cancels and the history stays `locked`; any other outcome is in `store`.
   */
  unlock(): Promise<boolean>;
  /** Stores `record` and applies the retention. Never prompts. Resolves to whether it was stored. */
  saveRecord(record: ScanRecord): Promise<boolean>;
  deleteRecord(id: string): Promise<ChangeOutcome>;
  /**
   * Deletes every record. While `locked` it first authenticates. While `credentialRequired`,
   * `keyLost` or `unavailable` it also resets the keys and the lock.
   */
  clearAll(): Promise<ChangeOutcome>;
  /** Calls `listener` with the deleted id, or null for `clearAll`. Returns the unsubscribe function. */
  addDeleteListener(listener: (id: string | null) => void): () => void;
  getLockSupport(): Promise<LockSupport>;
  /** Prompts in both directions. Turning the lock on leaves the history `locked`. */
  setLockEnabled(isEnabled: boolean): Promise<ChangeOutcome>;
  /** Counts the records that `retention` would delete; null when the database cannot be reached. */
  countRecordsBeyond(retention: Retention): Promise<number | null>;
  /** Stores and applies `retention`. Lowering it prompts when the lock is on. */
  setRetention(retention: Retention): Promise<ChangeOutcome>;
}
