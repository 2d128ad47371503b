import type { Rate, RecordKind, RecordsByKind, ReportHeader, TripState, TripType } from '@veilogg/domain/records';
import type { TrackTuple } from '@veilogg/domain/sync';
import { type SQL, sql } from 'drizzle-orm';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// Sync replaces whole records, so each is stored as one JSON value. The fields that queries filter by are
// generated columns.

function extractField(fieldName: string): SQL {
  return sql.raw(`json_extract(record, '$.${fieldName}')`);
}

const id = text('id').primaryKey();
const record = text('record', { mode: 'json' }).notNull();

export const profiles = sqliteTable('profiles', { id, record: record.$type<RecordsByKind['profile']>() });
export const vehicles = sqliteTable('vehicles', { id, record: record.$type<RecordsByKind['vehicle']>() });
export const recipients = sqliteTable('recipients', { id, record: record.$type<RecordsByKind['recipient']>() });
export const favourites = sqliteTable('favourites', { id, record: record.$type<RecordsByKind['favourite']>() });
export const agreedRates = sqliteTable('agreed_rates', { id, record: record.$type<RecordsByKind['agreedRate']>() });

export const reports = sqliteTable('reports', {
  id,
  /** Stored, so that a list of reports reads no snapshot. */
  header: text('header', { mode: 'json' })
    .$type<ReportHeader>()
    .notNull()
    .generatedAlwaysAs(sql`json_remove(record, '$.snapshot')`, { mode: 'stored' }),
  record: record.$type<RecordsByKind['report']>(),
});

export const trips = sqliteTable(
  'trips',
  {
    id,
    record: record.$type<RecordsByKind['trip']>(),
    startedAt: text('started_at').notNull().generatedAlwaysAs(extractField('startedAt')),
    endedAt: text('ended_at').notNull().generatedAlwaysAs(extractField('endedAt')),
    state: text('state').$type<TripState>().notNull().generatedAlwaysAs(extractField('state')),
    type: text('type').$type<TripType>().notNull().generatedAlwaysAs(extractField('type')),
    favouriteId: text('favourite_id').generatedAlwaysAs(extractField('favouriteId')),
    reportId: text('report_id').generatedAlwaysAs(extractField('reportId')),
  },
  (table) => [
    index('trips_by_start').on(table.startedAt),
    index('trips_by_end').on(table.endedAt),
    index('trips_by_state').on(table.state, table.startedAt),
    index('trips_by_favourite').on(table.favouriteId, table.startedAt),
    index('trips_with_passengers')
      .on(table.startedAt)
      .where(sql`${extractField('passengerCount')} > 0`),
    index('trips_by_report').on(table.reportId, table.type, table.startedAt),
  ],
);

export const expenses = sqliteTable(
  'expenses',
  {
    id,
    record: record.$type<RecordsByKind['expense']>(),
    tripId: text('trip_id').notNull().generatedAlwaysAs(extractField('tripId')),
    tollPointId: text('toll_point_id').generatedAlwaysAs(extractField('tollPointId')),
    passedAt: text('passed_at').generatedAlwaysAs(extractField('passedAt')),
  },
  (table) => [
    index('expenses_by_trip').on(table.tripId),
    index('expenses_by_toll_point').on(table.tollPointId, table.passedAt),
    index('expenses_by_passage').on(table.passedAt),
  ],
);

export const suggestions = sqliteTable(
  'suggestions',
  {
    id,
    record: record.$type<RecordsByKind['suggestion']>(),
    tripId: text('trip_id').notNull().generatedAlwaysAs(extractField('tripId')),
  },
  (table) => [index('suggestions_by_trip').on(table.tripId)],
);

export const RECORD_TABLES = {
  profile: profiles,
  vehicle: vehicles,
  recipient: recipients,
  favourite: favourites,
  agreedRate: agreedRates,
  trip: trips,
  suggestion: suggestions,
  expense: expenses,
  report: reports,
} satisfies Record<RecordKind, unknown>;

/** A copy of the server's rate table. */
export const rates = sqliteTable('rates', { id, record: record.$type<Rate>() });

/** The tracks that were recorded or opened on this phone. A row is stale if its version is not the trip's. */
export const tracks = sqliteTable('tracks', {
  tripId: text('trip_id').primaryKey(),
  trackVersion: text('track_version').notNull(),
  points: text('points', { mode: 'json' }).$type<TrackTuple[]>().notNull(),
});
