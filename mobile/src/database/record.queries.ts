import { BUNDLED_RATE, type RateTables } from '@veilogg/domain/allowance';
import { getPeriodBounds } from '@veilogg/domain/format';
import type {
  Expense,
  Period,
  RecordKind,
  RecordsByKind,
  Suggestion,
  Trip,
  TripAggregate,
} from '@veilogg/domain/records';
import { and, eq, gte, inArray, lt, type SQL, sql } from 'drizzle-orm';
import type { Database } from './database';
import { expenses, rates, RECORD_TABLES, suggestions, trips } from './record.tables';

/** Returns the records in the order in which they were first stored. */
export async function listRecords<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  condition?: SQL,
): Promise<RecordsByKind[Kind][]> {
  const table: (typeof RECORD_TABLES)[RecordKind] = RECORD_TABLES[kind];
  const rows = await database
    .select({ record: table.record })
    .from(table)
    .where(condition)
    .orderBy(sql`rowid`);
  return rows.map((row) => row.record as RecordsByKind[Kind]);
}

export async function findRecord<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  id: string,
): Promise<RecordsByKind[Kind] | null> {
  const [record] = await listRecords(database, kind, eq(RECORD_TABLES[kind].id, id));
  return record ?? null;
}

export async function getRateTables(database: Database): Promise<RateTables> {
  const rateRows = await database.select().from(rates);
  return {
    rates: rateRows.length > 0 ? rateRows.map((row) => row.record) : [BUNDLED_RATE],
    agreedRates: await listRecords(database, 'agreedRate'),
  };
}

/** Returns the trips that match `condition`, oldest first, each with its expenses and suggestions. */
export async function listTripAggregates(database: Database, condition: SQL | undefined): Promise<TripAggregate[]> {
  const tripRows = await database.select({ trip: trips.record }).from(trips).where(condition).orderBy(trips.startedAt);
  const aggregatesById = new Map<string, TripAggregate>(
    tripRows.map(({ trip }) => [trip.id, { trip, expenses: [], suggestions: [] }]),
  );

  const tripIds = database.select({ id: trips.id }).from(trips).where(condition);
  for (const expense of await listRecords(database, 'expense', inArray(expenses.tripId, tripIds))) {
    aggregatesById.get(expense.tripId)?.expenses.push(expense);
  }
  for (const suggestion of await listRecords(database, 'suggestion', inArray(suggestions.tripId, tripIds))) {
    aggregatesById.get(suggestion.tripId)?.suggestions.push(suggestion);
  }
  return [...aggregatesById.values()];
}

export function listPeriodTrips(database: Database, period: Period): Promise<TripAggregate[]> {
  const { start, end } = getPeriodBounds(period);
  return listTripAggregates(database, and(gte(trips.startedAt, start), lt(trips.startedAt, end)));
}

/** As `listPeriodTrips`, as one list per kind. */
export async function listPeriodRecords(
  database: Database,
  period: Period,
): Promise<{ trips: Trip[]; expenses: Expense[]; suggestions: Suggestion[] }> {
  const aggregates = await listPeriodTrips(database, period);
  return {
    trips: aggregates.map((aggregate) => aggregate.trip),
    expenses: aggregates.flatMap((aggregate) => aggregate.expenses),
    suggestions: aggregates.flatMap((aggregate) => aggregate.suggestions),
  };
}

export async function findTripAggregate(database: Database, tripId: string): Promise<TripAggregate | null> {
  const [aggregate] = await listTripAggregates(database, eq(trips.id, tripId));
  return aggregate ?? null;
}
