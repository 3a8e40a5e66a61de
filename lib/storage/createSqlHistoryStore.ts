import type { HistoryStore, RecordRow } from './HistoryStore';

export const DATABASE_NAME = 'askance.db';

export type SqlValue = string | number | Uint8Array;

/** The part of expo-sqlite's SQLiteDatabase that the store uses. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
}

// secure_delete zeroes deleted content, auto_vacuum truncates freed pages, and a rollback journal,
// unlike a write-ahead log, keeps no old pages after a commit.
const SCHEMA = `
  PRAGMA auto_vacuum = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = DELETE;
  CREATE TABLE IF NOT EXISTS records (
    id TEXT PRIMARY KEY NOT NULL,
    createdAt TEXT NOT NULL,
    payload BLOB NOT NULL
  );
  CREATE INDEX IF NOT EXISTS recordsByCreatedAt ON records (createdAt, id);
  CREATE TABLE IF NOT EXISTS settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    payload BLOB NOT NULL
  );
`;
const SELECT_RECORDS = 'SELECT id, createdAt, payload FROM records';
const NEWEST_FIRST = 'ORDER BY createdAt DESC, id DESC LIMIT ?';
const BEYOND_KEEP_COUNT =
  'rowid <= (SELECT rowid FROM records ORDER BY rowid DESC LIMIT 1 OFFSET ?)';

/** Calls `openDatabase` on first use, and again after it or the schema creation has failed. */
export function createSqlHistoryStore(openDatabase: () => Promise<SqlDatabase>): HistoryStore {
  let connection: Promise<SqlDatabase> | null = null;

  async function createConnection(): Promise<SqlDatabase> {
    const database = await openDatabase();
    await database.execAsync(SCHEMA);
    return database;
  }

  function getConnection(): Promise<SqlDatabase> {
    connection ??= createConnection().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return connection;
  }

  async function runStatement(source: string, ...parameters: SqlValue[]): Promise<void> {
    await (await getConnection()).runAsync(source, parameters);
  }

  async function selectRows<Row>(source: string, ...parameters: SqlValue[]): Promise<Row[]> {
    return (await getConnection()).getAllAsync<Row>(source, parameters);
  }

  return {
    insertRecord: ({ id, createdAt, payload }) =>
      runStatement('INSERT INTO records VALUES (?, ?, ?)', id, createdAt, payload),
    listRecords(limit, cursor) {
      if (!cursor) return selectRows<RecordRow>(`${SELECT_RECORDS} ${NEWEST_FIRST}`, limit);
      const source = `${SELECT_RECORDS} WHERE (createdAt, id) < (?, ?) ${NEWEST_FIRST}`;
      return selectRows<RecordRow>(source, cursor.createdAt, cursor.id, limit);
    },
    async countRecords() {
      const [row] = await selectRows<{ count: number }>('SELECT COUNT(*) AS count FROM records');
      return row.count;
    },
    deleteRecord: (id) => runStatement('DELETE FROM records WHERE id = ?', id),
    trimRecords: (keepCount) =>
      runStatement(`DELETE FROM records WHERE ${BEYOND_KEEP_COUNT}`, keepCount),
    deleteAllRecords: () => runStatement('DELETE FROM records'),
    async readSettings() {
      const rows = await selectRows<{ payload: Uint8Array }>('SELECT payload FROM settings');
      return rows[0]?.payload ?? null;
    },
    writeSettings: (payload) => runStatement('REPLACE INTO settings VALUES (1, ?)', payload),
  };
}
