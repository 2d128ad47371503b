import type { Sqlite, SqliteConnection } from '../../mobile/src/platform/sqlite/sqlite.types';
import type { Database } from 'sql.js';
// This build embeds its WebAssembly, so it loads in Node, Jest and the browser alike.
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

export interface FakeSqlite extends Sqlite {
  listFileNames(): string[];
  /** While true, every insert and update fails. */
  setDiskFull(isFull: boolean): void;
}

/** Keeps each database in memory until it is deleted, so that its content survives a restart of the app. */
export function createFakeSqlite(): FakeSqlite {
  const databasesByFileName = new Map<string, Database>();
  let isDiskFull = false;

  async function openDatabase(fileName: string): Promise<SqliteConnection> {
    const sqlJs = await initSqlJs();
    const database = databasesByFileName.get(fileName) ?? new sqlJs.Database();
    databasesByFileName.set(fileName, database);
    let isClosed = false;
    return {
      async executeSql(sql, parameters) {
        if (isClosed) throw new Error(`The connection to "${fileName}" is closed.`);
        if (isDiskFull && /^(insert|update)/i.test(sql)) throw new Error('database or disk is full');
        return database.exec(sql, parameters)[0]?.values ?? [];
      },
      async close() {
        isClosed = true;
      },
    };
  }

  return {
    openDatabase,
    async deleteDatabase(fileName) {
      const database = databasesByFileName.get(fileName);
      if (!database) throw new Error(`Database "${fileName}" does not exist.`);
      database.close();
      databasesByFileName.delete(fileName);
    },
    listFileNames: () => [...databasesByFileName.keys()],
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
  };
}
