import { RECORD_KINDS } from '@veilogg/domain/records';
import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { syncedColumns } from './synced-columns';

/** The keys of deleted records. They last as long as the account, so that no late edit restores a record. */
export const tombstones = pgTable(
  'tombstones',
  { ...syncedColumns, kind: text({ enum: RECORD_KINDS }).notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.kind] }),
    index('tombstones_change_index').on(table.userId, table.changeNumber),
  ],
);
