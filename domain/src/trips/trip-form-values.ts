import type { Place } from '../favourites';
import { formatPlainDecimal, normaliseLine, toOsloDateTime } from '../format';
import type { CalendarDate, ClockTime, Favourite, Instant, Language, Trip, TripType, Visit } from '../records';
import { type FormSubmission, rebaseFormValues } from '../validation';
import { findFavourite, getEndPlace, getStartPlace } from './trip-places';

/** The form holds edits instead of the visits, so that geocoding can fill the other visits while it is open. */
export interface VisitEdit {
  /** Identifies the visit. */
  arrivedAt: Instant;
  /** Null removes the visit. */
  address: string | null;
}

export interface TripFormValues {
  type: TripType;
  purpose: string;
  favouriteId: string | null;
  vehicleId: string | null;
  start: Place;
  startDate: CalendarDate;
  startTime: ClockTime;
  visitEdits: VisitEdit[];
  end: Place;
  endDate: CalendarDate;
  endTime: ClockTime;
  routeNote: string;
  /** One entry per passenger; '' for a passenger without a name. */
  passengerNames: string[];
  /** Text as typed. Blank restores the measured distance of a GPS trip. */
  distanceKm: string;
  distanceOverrideReason: string;
  trailerKm: string;
  forestRoadKm: string;
}

function formatOptionalKm(distanceKm: number, language: Language): string {
  return distanceKm === 0 ? '' : formatPlainDecimal(distanceKm, 1, language);
}

export function toTripFormValues(trip: Trip, language: Language): TripFormValues {
  const start = toOsloDateTime(trip.startedAt);
  const end = toOsloDateTime(trip.endedAt);
  return {
    type: trip.type,
    purpose: trip.purpose,
    favouriteId: trip.favouriteId,
    vehicleId: trip.vehicleId,
    start: getStartPlace(trip),
    startDate: start.date,
    startTime: start.time,
    visitEdits: [],
    end: getEndPlace(trip),
    endDate: end.date,
    endTime: end.time,
    routeNote: trip.routeNote,
    passengerNames: Array.from({ length: trip.passengerCount }, (_, index) => trip.passengerNames[index] ?? ''),
    distanceKm: formatOptionalKm(trip.distanceKm, language),
    distanceOverrideReason: trip.distanceOverrideReason ?? '',
    trailerKm: formatOptionalKm(trip.trailerKm, language),
    forestRoadKm: formatOptionalKm(trip.forestRoadKm, language),
  };
}

/** As `rebaseFormValues`, but passengers that were added to the trip meanwhile join those that were typed. */
export function rebaseTripFormValues(
  form: FormSubmission<TripFormValues>,
  latestValues: TripFormValues,
): TripFormValues {
  const values = rebaseFormValues(form, latestValues);
  const knownNames = new Set(['', ...form.initialValues.passengerNames, ...values.passengerNames].map(normaliseLine));
  const addedNames = latestValues.passengerNames.filter((name) => !knownNames.has(normaliseLine(name)));
  if (addedNames.length === 0) return values;
  return { ...values, passengerNames: [...values.passengerNames.filter((name) => name !== ''), ...addedNames] };
}

/** Where several edits name one visit, the last applies. */
export function applyVisitEdits(visits: Visit[], edits: VisitEdit[]): Visit[] {
  const addressesByArrival = new Map(edits.map((edit) => [edit.arrivedAt, edit.address]));
  return visits.flatMap((visit) => {
    const address = addressesByArrival.get(visit.arrivedAt);
    if (address === undefined) return [visit];
    return address === null ? [] : [{ ...visit, address: normaliseLine(address) }];
  });
}

/** Returns the purpose after `favouriteId` is chosen: its default replaces a blank or the previous favourite's default. */
export function getPurposeForFavourite(
  current: Pick<Trip, 'purpose' | 'favouriteId'>,
  favouriteId: string | null,
  favourites: Favourite[],
): string {
  const purpose = normaliseLine(current.purpose);
  const isTyped = purpose !== '' && purpose !== findFavourite(favourites, current.favouriteId)?.defaultPurpose;
  const defaultPurpose = findFavourite(favourites, favouriteId)?.defaultPurpose ?? '';
  return isTyped || defaultPurpose === '' ? current.purpose : defaultPurpose;
}
