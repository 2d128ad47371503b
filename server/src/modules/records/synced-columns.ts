import {
  bigint,
  type ExtraConfigColumn,
  index,
  type PgTableExtraConfigValue,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';
import { users } from '../auth/auth.tables';

export const syncedColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
  updatedAt: instant().notNull(),
  /** The value of `users.changeCounter` at the row's latest write. */
  changeNumber: bigint({ mode: 'number' }).notNull(),
};

/** The key includes the user, so an id that a client chooses can never address another account's row. */
export function defineSyncedKeys(
  tableName: string,
  table: Record<keyof typeof syncedColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.userId, table.id] }),
    index(`${tableName}_change_index`).on(table.userId, table.changeNumber),
  ];
}
