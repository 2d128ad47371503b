import type { TrackTuple } from '@veilogg/domain/sync';
import { foreignKey, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytea } from '../../database/columns';
import { defineTripForeignKey, expenses } from '../records/trip-record.tables';

export const tracks = pgTable(
  'tracks',
  {
    userId: uuid().notNull(),
    tripId: uuid().notNull(),
    trackVersion: uuid().notNull(),
    points: json().$type<TrackTuple[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.tripId, table.trackVersion] }),
    defineTripForeignKey('tracks_trip_fk', table),
  ],
);

/** A replaced receipt stays until its expense is deleted, because a later edit from an offline device can name it again. */
export const receipts = pgTable(
  'receipts',
  {
    userId: uuid().notNull(),
    expenseId: uuid().notNull(),
    receiptUri: text().notNull(),
    content: bytea().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.expenseId, table.receiptUri] }),
    foreignKey({
      name: 'receipts_expense_fk',
      columns: [table.userId, table.expenseId],
      foreignColumns: [expenses.userId, expenses.id],
    }).onDelete('cascade'),
  ],
);
