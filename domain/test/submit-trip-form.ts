import type { Trip } from '../src/records';
import { applyTripForm, toTripFormValues, type TripFormValues } from '../src/trips';
import { RATE_TABLES } from './builders';

/** Opens the form on `trip`, makes `edits` and submits it against `latestTrip`. */
export function submitTripForm(
  trip: Trip,
  edits: Partial<TripFormValues>,
  { latestTrip = trip, rateTables = RATE_TABLES } = {},
) {
  const initialValues = toTripFormValues(trip, 'nb');
  return applyTripForm(latestTrip, { initialValues, values: { ...initialValues, ...edits } }, rateTables);
}
