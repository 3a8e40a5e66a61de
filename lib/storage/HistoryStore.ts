/** A row's position in the newest-first order. */
export interface RowCursor {
  id: string;
  createdAt: string;
}

export interface RecordRow extends RowCursor {
  payload: Uint8Array;
}

/** The database: encrypted record rows and one encrypted settings row. It holds no key. */
export interface HistoryStore {
  insertRecord(row: RecordRow): Promise<void>;
  /** Lists up to `limit` rows after `cursor`, by descending `createdAt`, then descending `id`. */
  listRecords(limit: number, cursor: RowCursor | null): Promise<RecordRow[]>;
  countRecords(): Promise<number>;
  deleteRecord(id: string): Promise<void>;
  /**
   * Deletes all but the `keepCount` rows that were inserted last.
   * Insertion order, unlike `createdAt`, is not affected by a change of the device clock.
   */
  trimRecords(keepCount: number): Promise<void>;
  deleteAllRecords(): Promise<void>;
  readSettings(): Promise<Uint8Array | null>;
  writeSettings(payload: Uint8Array): Promise<void>;
}
