import type { HistoryStore, RecordRow, RowCursor } from '@/lib/storage/HistoryStore';

function isOlder(left: RowCursor, right: RowCursor): boolean {
  return left.createdAt === right.createdAt ? left.id < right.id : left.createdAt < right.createdAt;
}

export class InMemoryHistoryStore implements HistoryStore {
  /** In insertion order. */
  rows: RecordRow[] = [];
  settingsPayload: Uint8Array | null = null;
  /** While false, every method rejects. */
  isReachable = true;

  async insertRecord(row: RecordRow): Promise<void> {
    this.requireReachable();
    if (this.rows.some(({ id }) => id === row.id)) throw new Error(`duplicate id ${row.id}`);
    this.rows.push(row);
  }

  async listRecords(limit: number, cursor: RowCursor | null): Promise<RecordRow[]> {
    this.requireReachable();
    return this.rows
      .filter((row) => cursor === null || isOlder(row, cursor))
      .sort((left, right) => (isOlder(left, right) ? 1 : -1))
      .slice(0, limit);
  }

  async countRecords(): Promise<number> {
    this.requireReachable();
    return this.rows.length;
  }

  async deleteRecord(id: string): Promise<void> {
    this.requireReachable();
    this.rows = this.rows.filter((row) => row.id !== id);
  }

  async trimRecords(keepCount: number): Promise<void> {
    this.requireReachable();
    this.rows = this.rows.slice(Math.max(0, this.rows.length - keepCount));
  }

  deleteAllRecords(): Promise<void> {
    return this.trimRecords(0);
  }

  async readSettings(): Promise<Uint8Array | null> {
    this.requireReachable();
    return this.settingsPayload;
  }

  async writeSettings(payload: Uint8Array): Promise<void> {
    this.requireReachable();
    this.settingsPayload = payload;
  }

  private requireReachable(): void {
    if (!this.isReachable) throw new Error('database is unreachable');
  }
}
