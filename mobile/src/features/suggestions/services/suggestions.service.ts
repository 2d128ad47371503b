import type { ChangeSet, TrackPoint, Trip, TripAggregate } from '@veilogg/domain/records';
import { refreshPassengerSuggestion, suggestFromTrack, suggestPassengers } from '@veilogg/domain/suggestions';
import { v4 as createUuid } from 'uuid';
import type { Database } from '../../../database/database';
import { getRateTables } from '../../../database/record.queries';
import { listPassengerHistory, listTollPoints } from './suggestions.queries';

type TripWithSuggestions = Pick<TripAggregate, 'trip' | 'suggestions'>;

/**
 * Returns a new trip, whose favourites are attached, with its ferry deduction and all its suggestions. Call it in the
 * transaction that stores the trip, so that a first download of toll points comes either before or after both.
 */
export async function suggestForRecordedTrip(
  transaction: Database,
  recordedTrip: Trip,
  points: TrackPoint[],
): Promise<TripWithSuggestions> {
  const { trip, suggestions } = suggestFromTrack(recordedTrip, points, {
    tollPoints: await listTollPoints(transaction),
    rateTables: await getRateTables(transaction),
    createId: createUuid,
  });
  const passengerSuggestion = suggestPassengers(trip, await listPassengerHistory(transaction, trip), createUuid);
  return { trip, suggestions: suggestions.concat(passengerSuggestion ?? []) };
}

/** Returns the changes that keep the passenger suggestion in line with an edited trip's favourites. */
export async function getPassengerSuggestionChanges(
  transaction: Database,
  aggregate: TripWithSuggestions,
): Promise<Required<Pick<ChangeSet, 'upserts' | 'deletions'>>> {
  return refreshPassengerSuggestion(aggregate, await listPassengerHistory(transaction, aggregate.trip), createUuid);
}
