import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../src/database/connection';
import { sessions, users } from '../src/modules/auth/auth.tables';
import { receipts, tracks } from '../src/modules/files/file.tables';
import { RECORD_TABLES } from '../src/modules/records/record-tables';
import { tombstones } from '../src/modules/records/tombstone.tables';

/** In the order of their foreign keys. */
const TABLES: PgTable[] = [users, sessions, ...Object.values(RECORD_TABLES), tombstones, tracks, receipts];

/** Copies the accounts' data to memory. `restore` puts it back, and replaces the epochs as docs/deployment.md says. */
export async function createBackup(database: Database): Promise<{ restore(): Promise<void> }> {
  const copies = await Promise.all(TABLES.map(async (table) => ({ table, rows: await database.select().from(table) })));
  return {
    async restore() {
      await database.delete(users);
      for (const { table, rows } of copies) {
        if (rows.length > 0) await database.insert(table).values(rows);
      }
      await database.execute(sql`update users set sync_epoch = default`);
    },
  };
}
