import {
  EXPENSE_KINDS,
  SIGNAL_WARNINGS,
  SUGGESTION_KINDS,
  SUGGESTION_STATUSES,
  TRIP_STATES,
  TRIP_TYPES,
  type Visit,
} from '@veilogg/domain/records';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  type ExtraConfigColumn,
  foreignKey,
  type ForeignKeyBuilder,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { decimal, instant } from '../../database/columns';
import { defineSyncedKeys, syncedColumns } from './synced-columns';

/** A reference to a vehicle, favourite or other trip has no foreign key, because it outlives that record. */
export const trips = pgTable(
  'trips',
  {
    ...syncedColumns,
    vehicleId: uuid(),
    state: text({ enum: TRIP_STATES }).notNull(),
    type: text({ enum: TRIP_TYPES }).notNull(),
    startedAt: instant().notNull(),
    endedAt: instant().notNull(),
    startAddress: text().notNull(),
    endAddress: text().notNull(),
    startLat: doublePrecision(),
    startLng: doublePrecision(),
    endLat: doublePrecision(),
    endLng: doublePrecision(),
    gpsDistanceKm: decimal(),
    estimatedKm: decimal().notNull(),
    ferryKm: decimal().notNull(),
    distanceKm: decimal().notNull(),
    distanceOverrideReason: text(),
    signalWarnings: text({ enum: SIGNAL_WARNINGS }).array().notNull(),
    trailerKm: decimal().notNull(),
    forestRoadKm: decimal().notNull(),
    purpose: text().notNull(),
    routeNote: text().notNull(),
    favouriteId: uuid(),
    visits: jsonb().$type<Visit[]>().notNull(),
    passengerCount: integer().notNull(),
    passengerNames: text().array().notNull(),
    rateId: uuid().notNull(),
    perKmNok: decimal().notNull(),
    passengerPerKmNok: decimal().notNull(),
    amountNok: decimal().notNull(),
    reportId: uuid(),
    splitFromTripId: uuid(),
    mergedTripIds: uuid().array().notNull(),
    trackVersion: uuid(),
  },
  (table) => [
    ...defineSyncedKeys('trips', table),
    index('trips_start_index').on(table.userId, table.startedAt),
    index('trips_report_index')
      .on(table.userId, table.reportId)
      .where(sql`report_id is not null`),
    index('trips_unclaimed_index')
      .on(table.userId, table.startedAt)
      .where(sql`report_id is null and type = 'work'`),
  ],
);

export function defineTripForeignKey(
  name: string,
  table: Record<'userId' | 'tripId', ExtraConfigColumn>,
): ForeignKeyBuilder {
  return foreignKey({ name, columns: [table.userId, table.tripId], foreignColumns: [trips.userId, trips.id] }).onDelete(
    'cascade',
  );
}

export const expenses = pgTable(
  'expenses',
  {
    ...syncedColumns,
    tripId: uuid().notNull(),
    kind: text({ enum: EXPENSE_KINDS }).notNull(),
    amountNok: decimal(),
    date: date().notNull(),
    note: text().notNull(),
    receiptUri: text(),
    fromSuggestion: boolean().notNull(),
    tollPointId: text(),
    passedAt: instant(),
  },
  (table) => [
    ...defineSyncedKeys('expenses', table),
    defineTripForeignKey('expenses_trip_fk', table),
    index('expenses_trip_index').on(table.userId, table.tripId),
  ],
);

export const suggestions = pgTable(
  'suggestions',
  {
    ...syncedColumns,
    tripId: uuid().notNull(),
    kind: text({ enum: SUGGESTION_KINDS }).notNull(),
    label: text().notNull(),
    estimatedNok: decimal(),
    status: text({ enum: SUGGESTION_STATUSES }).notNull(),
    tollPointId: text(),
    passedAt: instant(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    isUncertain: boolean().notNull(),
    ferryKm: decimal().notNull(),
    passengerNames: text().array().notNull(),
  },
  (table) => [
    ...defineSyncedKeys('suggestions', table),
    defineTripForeignKey('suggestions_trip_fk', table),
    index('suggestions_trip_index').on(table.userId, table.tripId),
  ],
);
