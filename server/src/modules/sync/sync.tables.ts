import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';
import { users } from '../auth/auth.tables';

/** Makes a push idempotent: a mutation that is listed here is acknowledged without being applied again. */
export const storedMutations = pgTable(
  'stored_mutations',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    mutationId: uuid().notNull(),
    storedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.mutationId] })],
);
