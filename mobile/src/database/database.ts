import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import type { Sqlite } from '../platform/sqlite/sqlite.types';
import { applyMigrations } from './apply-migrations';

/** What a query function takes: the connection, or a transaction on it. */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/**
 * One connection, used by one callback at a time, so that no statement joins another caller's transaction.
 * A callback must not call `read` or `write` again, which would deadlock, nor wait for the network.
 */
export interface SerialDatabase {
  read<Result>(query: (database: Database) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in a transaction, which rolls back if it rejects. */
  write<Result>(operation: (transaction: Database) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export async function openSerialDatabase(sqlite: Sqlite, fileName: string): Promise<SerialDatabase> {
  const connection = await sqlite.openDatabase(fileName);
  const mutex = new Mutex();
  const database = drizzle(async (sql, parameters, method) => {
    const rows = await connection.executeSql(sql, parameters);
    // For `get`, Drizzle expects the first row, or undefined, in place of the list of rows.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  await database.transaction(() => applyMigrations(connection));

  return {
    read: (query) => mutex.runExclusive(async () => query(database)),
    write: (operation) => mutex.runExclusive(() => database.transaction(operation)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
