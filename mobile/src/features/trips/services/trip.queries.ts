import { DAY_MS, toInstant } from '@veilogg/domain/format';
import type { Trip, TripAggregate } from '@veilogg/domain/records';
import { listRecentPurposes } from '@veilogg/domain/trips';
import { and, between, desc, eq, ne, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../../database/database';
import { findTripAggregate } from '../../../database/record.queries';
import { trips } from '../../../database/record.tables';

const PURPOSE_HISTORY_TRIP_COUNT = 50;

export async function listLatestTrips(database: Database, tripCount: number, condition?: SQL): Promise<Trip[]> {
  const rows = await database
    .select({ trip: trips.record })
    .from(trips)
    .where(condition)
    .orderBy(desc(trips.startedAt))
    .limit(tripCount);
  return rows.map((row) => row.trip);
}

export async function getRecentPurposes(database: Database): Promise<string[]> {
  const hasPurpose = and(eq(trips.type, 'work'), ne(trips.state, 'draft'));
  return listRecentPurposes(await listLatestTrips(database, PURPOSE_HISTORY_TRIP_COUNT, hasPurpose));
}

/** Returns the trips that start or end within a day of `interval`. */
export async function listSurroundingTrips(
  database: Database,
  interval: Pick<Trip, 'startedAt' | 'endedAt'>,
): Promise<Trip[]> {
  const from = toInstant(Date.parse(interval.startedAt) - DAY_MS);
  const to = toInstant(Date.parse(interval.endedAt) + DAY_MS);
  const isInRange = or(between(trips.startedAt, from, to), between(trips.endedAt, from, to));
  const rows = await database.select({ trip: trips.record }).from(trips).where(isInRange);
  return rows.map((row) => row.trip);
}

/** Returns the latest version of `trip`, for a change that was prepared from its track. */
export async function getTripWithSameTrack(database: Database, { id, trackVersion }: Trip): Promise<TripAggregate> {
  const aggregate = await findTripAggregate(database, id);
  if (aggregate?.trip.trackVersion !== trackVersion) {
    throw new Error(`Trip ${id} was deleted or no longer has trackVersion ${trackVersion}.`);
  }
  return aggregate;
}
