import { DAY_MS } from '../format';
import { isDeepEqual, type Language, type Trip } from '../records';
import { getDistanceM } from '../track';
import { validateTrip } from '../validation';
import { sortNewestFirst } from './logbook-list';
import { combineTrips } from './merge-trips';
import { getEndPlace, getPlacePosition, getStartPlace } from './trip-places';

const MAX_STOP_DURATION_MS = DAY_MS;
const MAX_UNRECORDED_DISTANCE_M = 2000;

const MESSAGES = {
  different_report: {
    en: 'The trips are not in the same report, so a part would be claimed twice or not at all.',
    nb: 'Turene er ikke i samme rapport, så en del ville blitt krevd to ganger eller ikke i det hele tatt.',
  },
  overlapping: { en: 'The trips overlap in time.', nb: 'Turene overlapper i tid.' },
  not_consecutive: { en: 'There is more than a day between the trips.', nb: 'Det er mer enn et døgn mellom turene.' },
  not_connected: {
    en: 'The second trip does not start where the first ends.',
    nb: 'Den andre turen starter ikke der den første slutter.',
  },
  different_type: {
    en: 'One trip is private and the other is work.',
    nb: 'Den ene turen er privat, den andre er jobb.',
  },
  different_source: {
    en: 'One trip is recorded by GPS and the other is manual.',
    nb: 'Den ene turen er målt med GPS, den andre er ført manuelt.',
  },
  different_vehicle: { en: 'The trips have different vehicles.', nb: 'Turene har ulike kjøretøy.' },
  different_passengers: { en: 'The trips have different passengers.', nb: 'Turene har ulike passasjerer.' },
  different_rate: { en: 'The trips have different rates.', nb: 'Turene har ulike satser.' },
  exceeds_limits: {
    en: 'Together the trips have too long a distance, purpose or note.',
    nb: 'Til sammen får turene for lang avstand, formål eller merknad.',
  },
} satisfies Record<string, Record<Language, string>>;

export type MergeBlocker = keyof typeof MESSAGES;

/** Returns the members of `trips` that start directly before and after `trip`: the only ones it may be merged with. */
export function findAdjacentTrips(trip: Trip, trips: Trip[]): { previous: Trip | undefined; next: Trip | undefined } {
  const otherTrips = sortNewestFirst(trips.filter((other) => other.id !== trip.id));
  return {
    previous: otherTrips.find((other) => other.startedAt <= trip.startedAt),
    next: otherTrips.filter((other) => other.startedAt > trip.startedAt).at(-1),
  };
}

function areConnected(first: Trip, second: Trip): boolean {
  const end = getPlacePosition(getEndPlace(first));
  const start = getPlacePosition(getStartPlace(second));
  return !end || !start || getDistanceM(end, start) <= MAX_UNRECORDED_DISTANCE_M;
}

function haveSamePassengers(first: Trip, second: Trip): boolean {
  return (
    first.passengerCount === second.passengerCount &&
    isDeepEqual([...first.passengerNames].sort(), [...second.passengerNames].sort())
  );
}

/** Returns why merging `first` with the later trip `second` would change or misstate the claim, or null. */
export function findMergeBlocker(first: Trip, second: Trip): MergeBlocker | null {
  if (first.reportId !== second.reportId) return 'different_report';
  if (second.startedAt < first.endedAt) return 'overlapping';
  if (Date.parse(second.startedAt) - Date.parse(first.endedAt) > MAX_STOP_DURATION_MS) return 'not_consecutive';
  if (!areConnected(first, second)) return 'not_connected';
  if (first.type !== second.type) return 'different_type';
  if ((first.gpsDistanceKm === null) !== (second.gpsDistanceKm === null)) return 'different_source';
  if (first.vehicleId !== second.vehicleId) return 'different_vehicle';
  if (!haveSamePassengers(first, second)) return 'different_passengers';
  if (first.perKmNok !== second.perKmNok || first.passengerPerKmNok !== second.passengerPerKmNok)
    return 'different_rate';
  return validateTrip(combineTrips(first, second)).length > 0 ? 'exceeds_limits' : null;
}

export function describeMergeBlocker(blocker: MergeBlocker, language: Language): string {
  return MESSAGES[blocker][language];
}
