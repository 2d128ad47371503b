import type { SqliteConnection } from '../platform/sqlite/sqlite.types';
import migrations from './migrations/bundle.json';

/** SQLite's `user_version` holds the count of applied migrations. */
export async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const [row] = await connection.executeSql('PRAGMA user_version');
  const pendingStatements = migrations.slice(Number(row?.[0])).flat();
  if (pendingStatements.length === 0) return;

  for (const statement of pendingStatements) await connection.executeSql(statement);
  await connection.executeSql(`PRAGMA user_version = ${migrations.length}`);
}
