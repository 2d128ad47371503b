import { fromOsloDateTime, HOUR_MS, MINUTE_MS, toInstant, toOsloDate, toOsloTime } from '../format';
import type { Instant, Trip, Visit } from '../records';
import { createBlankTrip } from './create-trip';
import { joinTexts } from './join-texts';
import { getEndPlace, getStartPlace, toEndFields, toStartFields } from './trip-places';
import { formatViaNote } from './trip-texts';

/** The copy is a manual trip: it has no track, expenses or report, and `visits` become a route note without times. */
function copyTrip(source: Trip, id: string, startedAt: Instant, visits: Visit[]): Trip {
  const durationMinutes = Math.ceil((Date.parse(source.endedAt) - Date.parse(source.startedAt)) / MINUTE_MS);
  const endedAt = toInstant(Date.parse(startedAt) + durationMinutes * MINUTE_MS);
  return {
    ...createBlankTrip({ id, vehicleId: source.vehicleId, startedAt, endedAt }),
    type: source.type,
    purpose: source.purpose,
    favouriteId: source.favouriteId,
    routeNote: joinTexts([formatViaNote(visits.map((visit) => visit.address)), source.routeNote]),
    distanceKm: source.distanceKm,
    trailerKm: source.trailerKm,
    forestRoadKm: source.forestRoadKm,
    passengerCount: source.passengerCount,
    passengerNames: source.passengerNames,
  };
}

/** Returns an unsaved copy of `source` at the same clock time on the date of `now`, to open the trip form with. */
export function createRepeatedTrip(source: Trip, { id, now }: { id: string; now: Instant }): Trip {
  const startedAt = fromOsloDateTime({ date: toOsloDate(now), time: toOsloTime(source.startedAt) });
  return {
    ...copyTrip(source, id, startedAt, source.visits),
    ...toStartFields(getStartPlace(source)),
    ...toEndFields(getEndPlace(source)),
  };
}

/** Returns an unsaved, reversed copy of `source` from the next whole hour after its end, to open the trip form with. */
export function createReturnTrip(source: Trip, { id }: { id: string }): Trip {
  const startedAt = toInstant((Math.floor(Date.parse(source.endedAt) / HOUR_MS) + 1) * HOUR_MS);
  return {
    ...copyTrip(source, id, startedAt, [...source.visits].reverse()),
    ...toStartFields(getEndPlace(source)),
    ...toEndFields(getStartPlace(source)),
  };
}
