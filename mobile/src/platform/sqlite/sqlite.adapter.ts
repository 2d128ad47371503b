import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite, SqliteConnection } from './sqlite.types';

async function openDatabase(fileName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(fileName);
  // Recording commits every second, and the default journal mode creates and deletes a file for each commit.
  await database.execAsync('PRAGMA journal_mode = WAL');
  return {
    async executeSql(sql, parameters = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

export const sqliteAdapter: Sqlite = {
  openDatabase,
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
