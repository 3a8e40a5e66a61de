import { DatabaseSync } from '@photostructure/sqlite';

import type { SqlDatabase, SqlValue } from '@/lib/storage/createSqlHistoryStore';

export interface NodeDatabase extends SqlDatabase {
  close(): void;
}

/** Opens real SQLite behind expo-sqlite's interface. `path` may be `:memory:`. */
export function openNodeDatabase(path: string): NodeDatabase {
  const database = new DatabaseSync(path);
  return {
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, parameters) => database.prepare(source).run(...parameters),
    getAllAsync: async <Row>(source: string, parameters: SqlValue[]) =>
      database.prepare(source).all(...parameters) as Row[],
    close: () => database.close(),
  };
}
