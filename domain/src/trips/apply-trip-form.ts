import { type RateTables, roundKm } from '../allowance';
import type { Place } from '../favourites';
import { normaliseLine, normaliseText, parseKm } from '../format';
import { isDeepEqual, type Trip, UNSAVED } from '../records';
import {
  checkRange,
  collectIssues,
  type FieldError,
  type FormSubmission,
  getMeasuredKm,
  LIMITS,
  validateTrip,
  type ValidationIssue,
} from '../validation';
import { clearUnusedOverrideReason } from './trip-distance';
import { checkTimeValues, readTripTimes } from './trip-form-times';
import { applyVisitEdits, rebaseTripFormValues, toTripFormValues, type TripFormValues } from './trip-form-values';
import { getEndPlace, getStartPlace, toEndFields, toStartFields } from './trip-places';
import { completeTrip } from './trip-state';

export interface TripFormResult {
  /** The priced result. With `issues` it is only a preview, in which unreadable fields keep their stored values. */
  trip: Trip;
  /** At most one per field; `field` is a key of `TripFormValues`. */
  issues: ValidationIssue[];
  /** False when there is nothing to write, and so nothing to confirm. */
  isChanged: boolean;
}

const FORM_FIELD_BY_RECORD_FIELD: Record<string, keyof TripFormValues> = {
  startAddress: 'start',
  endAddress: 'end',
  startedAt: 'startDate',
  endedAt: 'endTime',
  visits: 'visitEdits',
  passengerCount: 'passengerNames',
};

/** New coordinates come from a search result or a favourite. The stored ones stay valid only with the stored address. */
function readPlace(place: Place, storedPlace: Place): Place {
  const address = normaliseLine(place.address);
  const hasNewPosition = place.lat !== null && (place.lat !== storedPlace.lat || place.lng !== storedPlace.lng);
  if (hasNewPosition) return { address, lat: place.lat, lng: place.lng };
  return address === normaliseLine(storedPlace.address) ? storedPlace : { address, lat: null, lng: null };
}

function readKm(text: string, blankKm: number, storedKm: number): number {
  const { value, errorCode } = parseKm(text);
  return errorCode ? storedKm : roundKm(value ?? blankKm);
}

function readValues(values: TripFormValues, trip: Trip): Trip {
  return clearUnusedOverrideReason({
    ...trip,
    ...(checkTimeValues(values).length === 0 && readTripTimes(values, trip)),
    ...toStartFields(readPlace(values.start, getStartPlace(trip))),
    ...toEndFields(readPlace(values.end, getEndPlace(trip))),
    type: values.type,
    purpose: normaliseLine(values.purpose),
    favouriteId: values.favouriteId,
    vehicleId: values.vehicleId,
    visits: applyVisitEdits(trip.visits, values.visitEdits),
    routeNote: normaliseText(values.routeNote),
    passengerCount: values.passengerNames.length,
    passengerNames: values.passengerNames.map(normaliseLine).filter((name) => name !== ''),
    distanceKm: readKm(values.distanceKm, getMeasuredKm(trip) ?? 0, trip.distanceKm),
    distanceOverrideReason: normaliseLine(values.distanceOverrideReason),
    trailerKm: readKm(values.trailerKm, 0, trip.trailerKm),
    forestRoadKm: readKm(values.forestRoadKm, 0, trip.forestRoadKm),
  });
}

function checkKmText(text: string): FieldError | null {
  const { errorCode } = parseKm(text);
  return errorCode ? { code: errorCode } : null;
}

/** The limits apply before rounding, so that 0.05 does not pass as 0.1. */
function checkDistanceText(text: string, measuredKm: number | null): FieldError | null {
  const { value, errorCode } = parseKm(text);
  if (errorCode) return { code: errorCode };
  if (value === null && measuredKm === null) return { code: 'required' };
  return value === measuredKm ? null : checkRange(value, LIMITS.minDistanceKm, LIMITS.maxDistanceKm);
}

/** Only a recorded trip that is still waiting for its address may have none. */
function checkAddress(address: string, storedAddress: string, trip: Trip): FieldError | null {
  const isOptional = trip.gpsDistanceKm !== null && storedAddress === '';
  return normaliseLine(address) === '' && !isOptional ? { code: 'required' } : null;
}

function listIssues(values: TripFormValues, storedTrip: Trip, editedTrip: Trip): ValidationIssue[] {
  const issues = [
    ...checkTimeValues(values),
    ...collectIssues({
      start: checkAddress(values.start.address, storedTrip.startAddress, storedTrip),
      end: checkAddress(values.end.address, storedTrip.endAddress, storedTrip),
      distanceKm: checkDistanceText(values.distanceKm, getMeasuredKm(storedTrip)),
      trailerKm: checkKmText(values.trailerKm),
      forestRoadKm: checkKmText(values.forestRoadKm),
    }),
    ...validateTrip(editedTrip).map((issue) => ({
      ...issue,
      field: FORM_FIELD_BY_RECORD_FIELD[issue.field] ?? issue.field,
    })),
  ];
  return issues.filter((issue, index) => issues.findIndex(({ field }) => field === issue.field) === index);
}

/** Applies the edited fields of `form` to `storedTrip`, which is the latest version and may be newer than the form. */
export function applyTripForm(
  storedTrip: Trip,
  form: FormSubmission<TripFormValues>,
  rateTables: RateTables,
): TripFormResult {
  // `parseKm` reads both decimal separators, so the language has no effect here.
  const storedValues = toTripFormValues(storedTrip, 'en');
  const values = rebaseTripFormValues(form, storedValues);
  const editedTrip = readValues(values, storedTrip);
  const trip = completeTrip(editedTrip, rateTables);

  const isEdited = !isDeepEqual(editedTrip, readValues(storedValues, storedTrip));
  const isCompleted = storedTrip.state === 'draft' && trip.state === 'complete';
  const isChanged = isEdited || isCompleted || storedTrip.updatedAt === UNSAVED;
  return { trip: isChanged ? trip : storedTrip, issues: listIssues(values, storedTrip, trip), isChanged };
}
