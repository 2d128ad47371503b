import type { Instant, RecordKind, TaggedRecord } from '@veilogg/domain/records';
import type { Mutation } from '@veilogg/domain/sync';
import { integer, primaryKey, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';

/** What the server has not acknowledged. A newer entry replaces the one with the same `recordKey` and `type`. */
export const syncQueue = sqliteTable(
  'sync_queue',
  {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    /** The `mutationId`, or a new UUID for each version of a file. */
    entryId: text('entry_id').notNull().unique(),
    /** An edit is an upsert or a deletion. A file is a trip's track or an expense's receipt. */
    type: text('type', { enum: ['edit', 'addresses', 'file'] }).notNull(),
    recordKey: text('record_key').notNull(),
    kind: text('kind').$type<RecordKind>().notNull(),
    recordId: text('record_id').notNull(),
    /** Null for a file. */
    mutation: text('mutation', { mode: 'json' }).$type<Mutation>(),
    /** For an edit, the server's latest known version of the record. Null if the server has none. */
    serverVersion: text('server_version', { mode: 'json' }).$type<TaggedRecord>(),
    /** Why the server rejected the entry. While this is set, the entry is not sent. */
    errorCode: text('error_code'),
  },
  (table) => [unique('sync_queue_by_record').on(table.recordKey, table.type)],
);

export type QueueEntry = typeof syncQueue.$inferSelect;

/** Has at most one row. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  cursor: text('cursor'),
  clockOffsetMs: integer('clock_offset_ms').notNull().default(0),
  /** When a pull last reached its final page. Null until the logbook is restored. */
  lastSyncedAt: text('last_synced_at').$type<Instant>(),
});

/**
 * The previous versions of the records that a queued edit changed indirectly, such as the report that it flagged.
 * They are restored if the server does not make the same change, as when it supersedes the edit.
 */
export const rollbackVersions = sqliteTable('rollback_versions', {
  recordKey: text('record_key').primaryKey(),
  version: text('version', { mode: 'json' }).$type<TaggedRecord>().notNull(),
});

/** The deletions that the server has confirmed, kept in order to repeat them if it is restored from a backup. */
export const confirmedDeletions = sqliteTable(
  'confirmed_deletions',
  { kind: text('kind').$type<RecordKind>().notNull(), id: text('id').notNull() },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);

/** The trips that were stored with a position that has no address. */
export const geocodingQueue = sqliteTable('geocoding_queue', {
  tripId: text('trip_id').primaryKey(),
});

/** Receipt files that their expense no longer names. Another device's edit can name one again while the expense exists. */
export const replacedReceipts = sqliteTable('replaced_receipts', {
  receiptUri: text('receipt_uri').primaryKey(),
  expenseId: text('expense_id').notNull(),
});
