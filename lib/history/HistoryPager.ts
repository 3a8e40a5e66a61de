import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/lib/store';

import type { HistoryEntry, HistoryState, HistoryStatus } from './HistoryController';
import type { RowCursor } from '@/lib/storage/HistoryStore';
import { decryptRows, type KeyPair } from './recordEncryption';
import type { StorageAdapters } from '@/lib/storage/storageAdapters';

/** Each record costs one X25519 agreement, so only the pages in view are decrypted. */
export const PAGE_SIZE = 30;

/** Holds the decrypted pages and the private key. `close` drops both, also during a read. */
export class HistoryPager {
  private readonly state = createStore<HistoryState>(() => ({
    status: 'loading',
    entries: [],
    hasMore: false,
    isEmpty: false,
  }));
  readonly store: ReadonlyStore<HistoryState> = this.state;

  private keyPair: KeyPair | null = null;
  private cursor: RowCursor | null = null;

  constructor(private readonly storage: StorageAdapters) {}

  hasKey(): boolean {
    return this.keyPair !== null;
  }

  setKey(keyPair: KeyPair): void {
    this.keyPair = keyPair;
  }

  close(status: Exclude<HistoryStatus, 'ready'>): void {
    this.keyPair = null;
    this.cursor = null;
    this.state.setState({ status, entries: [], hasMore: false });
  }

  /** Rereads as many rows as are loaded, and at least one page. Decrypts only the new ones. */
  async reloadPages(): Promise<void> {
    const firstRows = await this.storage.historyStore.listRecords(1, null);
    this.state.setState({ isEmpty: firstRows.length === 0 });
    const { entries } = this.state.getState();
    await this.appendRows([], null, Math.max(PAGE_SIZE, entries.length));
  }

  async loadNextPage(): Promise<void> {
    const { entries, hasMore } = this.state.getState();
    if (hasMore) await this.appendRows(entries, this.cursor, PAGE_SIZE);
  }

  private async appendRows(
    precedingEntries: HistoryEntry[],
    cursor: RowCursor | null,
    limit: number,
  ): Promise<void> {
    if (!this.keyPair) return;
    const rows = await this.storage.historyStore.listRecords(limit + 1, cursor);
    if (!this.keyPair) return;

    const pageRows = rows.slice(0, limit);
    const entriesById = new Map(this.state.getState().entries.map((entry) => [entry.id, entry]));
    const newRows = pageRows.filter(({ id }) => !entriesById.has(id));
    for (const entry of decryptRows(this.storage.cipher, this.keyPair, newRows)) {
      entriesById.set(entry.id, entry);
    }
    this.cursor = pageRows.at(-1) ?? cursor;
    this.state.setState({
      status: 'ready',
      entries: [...precedingEntries, ...pageRows.flatMap(({ id }) => entriesById.get(id) ?? [])],
      hasMore: rows.length > limit,
    });
  }
}
