import type { Progress } from '@veilogg/domain/track';
import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The running recording: at most one row. It stays on this phone, and Stop converts it to trips. */
export const recordings = sqliteTable('recordings', {
  startedAtMs: integer('started_at_ms').primaryKey(),
  progress: text('progress', { mode: 'json' }).$type<Progress>().notNull(),
});

export type Recording = typeof recordings.$inferSelect;

/** Every fix as it arrived. The unusable ones are kept only to tell whether the signal was weak. */
export const recordingFixes = sqliteTable(
  'recording_fixes',
  {
    isUsable: integer('is_usable', { mode: 'boolean' }).notNull(),
    timestampMs: integer('timestamp_ms').notNull(),
    lat: real('lat').notNull(),
    lng: real('lng').notNull(),
    accuracyM: real('accuracy_m'),
  },
  (table) => [primaryKey({ columns: [table.isUsable, table.timestampMs, table.lat, table.lng] })],
);

/** The settled part of the track, for the live map. */
export const recordingPoints = sqliteTable('recording_points', {
  timestampMs: integer('timestamp_ms').primaryKey(),
  lat: real('lat').notNull(),
  lng: real('lng').notNull(),
  accuracyM: real('accuracy_m'),
  isAfterGap: integer('is_after_gap', { mode: 'boolean' }).notNull(),
});
