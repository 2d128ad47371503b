import type { RateTables } from '@veilogg/domain/allowance';
import { moveExpenseDates } from '@veilogg/domain/expenses';
import { toOsloDate, toOsloMonth } from '@veilogg/domain/format';
import { getReviewHistoryPeriod } from '@veilogg/domain/proposals';
import { type Period, tagRecords, type Trip } from '@veilogg/domain/records';
import { refreshPassengerSuggestion } from '@veilogg/domain/suggestions';
import { applyTripForm, editTrips, type TripEdit, type TripFormValues } from '@veilogg/domain/trips';
import type { FormSubmission } from '@veilogg/domain/validation';
import { createId } from '../../../platform/create-id';
import type { AccountRecords } from '../../account/services/account.service';
import { fetchLogbook, type Logbook, selectAggregate } from '../../logbook/services/logbook.service';
import { commitChanges } from '../../sync/services/commit.service';

// A push replaces the whole record. Each save therefore applies its edit to the server's latest version, which keeps
// what another device has changed in other fields since the page loaded.

function findLatestVersion(trip: Trip, { trips }: Logbook): Trip {
  return trips.find(({ id }) => id === trip.id) ?? trip;
}

/** The trip's month and the half year before it. */
export function getHistoryPeriod(trip: Trip): Period {
  return getReviewHistoryPeriod(toOsloMonth(trip.startedAt));
}

export async function saveTripForm(
  openTrip: Trip,
  submission: FormSubmission<TripFormValues>,
  rateTables: RateTables,
): Promise<void> {
  const history = await fetchLogbook(getHistoryPeriod(openTrip));
  const storedTrip = findLatestVersion(openTrip, history);
  const { trip, isChanged } = applyTripForm(storedTrip, submission, rateTables);
  const aggregate = selectAggregate(history, trip);
  const suggestionChanges = refreshPassengerSuggestion(aggregate, history.trips, createId);
  const upserts = [
    ...tagRecords('trip', [trip]),
    ...tagRecords('expense', moveExpenseDates(aggregate.expenses, storedTrip, trip)),
    ...suggestionChanges.upserts,
  ];
  await commitChanges(isChanged ? { upserts, deletions: suggestionChanges.deletions } : {});
}

export async function saveTripEdit(trips: Trip[], edit: TripEdit, account: AccountRecords): Promise<void> {
  const [from, ...laterDates] = trips.map((trip) => toOsloDate(trip.startedAt)).sort();
  if (from === undefined) return;
  const logbook = await fetchLogbook({ from, to: laterDates.at(-1) ?? from });
  const latestTrips = trips.map((trip) => findLatestVersion(trip, logbook));
  await commitChanges({ upserts: tagRecords('trip', editTrips(latestTrips, edit, account).changedTrips) });
}
