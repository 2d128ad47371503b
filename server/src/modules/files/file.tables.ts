import type { TrackTuple } from '@veilogg/domain/sync';
import { foreignKey, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant } from '../../database/columns';
import { defineTripForeignKey, expenses } from '../records/trip-record.tables';

const trackKeyColumns = { userId: uuid().notNull(), tripId: uuid().notNull(), trackVersion: uuid().notNull() };

export const tracks = pgTable(
  'tracks',
  { ...trackKeyColumns, points: json().$type<TrackTuple[]>().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.tripId, table.trackVersion] }),
    defineTripForeignKey('tracks_trip_fk', table),
  ],
);

export const replacedTracks = pgTable(
  'replaced_tracks',
  { ...trackKeyColumns, replacedAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.tripId, table.trackVersion] }),
    defineTripForeignKey('replaced_tracks_trip_fk', table),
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
