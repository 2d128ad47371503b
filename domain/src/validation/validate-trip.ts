import { roundKm, toHectometres } from '../allowance';
import type { Trip } from '../records';
import {
  checkDate,
  checkEach,
  checkRange,
  checkRequiredText,
  checkText,
  collectIssues,
  type FieldError,
  type ValidationIssue,
} from './field-checks';
import { LIMITS } from './limits';

/** Returns the distance that is claimed without an override, or null for a manual trip. */
export function getMeasuredKm({ gpsDistanceKm, ferryKm }: Pick<Trip, 'gpsDistanceKm' | 'ferryKm'>): number | null {
  return gpsDistanceKm === null ? null : Math.max(0, roundKm(gpsDistanceKm - ferryKm));
}

export function isDistanceOverridden(trip: Pick<Trip, 'gpsDistanceKm' | 'ferryKm' | 'distanceKm'>): boolean {
  const measuredKm = getMeasuredKm(trip);
  return measuredKm !== null && toHectometres(measuredKm) !== toHectometres(trip.distanceKm);
}

/** A measured distance may be 0; the limits apply to a typed one. */
function checkDistance(trip: Trip): FieldError | null {
  const isTyped = trip.gpsDistanceKm === null || isDistanceOverridden(trip);
  return isTyped ? checkRange(trip.distanceKm, LIMITS.minDistanceKm, LIMITS.maxDistanceKm) : null;
}

function checkOverrideReason(trip: Trip): FieldError | null {
  const reason = trip.distanceOverrideReason ?? '';
  if (isDistanceOverridden(trip) && reason.trim() === '') return { code: 'override_reason_required' };
  return checkText(reason, LIMITS.maxPurposeLength);
}

function checkPurpose(trip: Trip): FieldError | null {
  const isRequired = trip.type === 'work' && trip.state !== 'draft';
  return (isRequired ? checkRequiredText : checkText)(trip.purpose, LIMITS.maxPurposeLength);
}

function checkPartialDistance(partialKm: number, trip: Trip): FieldError | null {
  return partialKm > trip.distanceKm ? { code: 'exceeds_distance' } : checkRange(partialKm, 0, trip.distanceKm);
}

export function validateTrip(trip: Trip): ValidationIssue[] {
  return collectIssues({
    purpose: checkPurpose(trip),
    startAddress: checkText(trip.startAddress, LIMITS.maxAddressLength),
    endAddress: checkText(trip.endAddress, LIMITS.maxAddressLength),
    startedAt: checkDate(trip.startedAt.slice(0, 10)),
    endedAt: trip.endedAt > trip.startedAt ? checkDate(trip.endedAt.slice(0, 10)) : { code: 'end_before_start' },
    routeNote: checkText(trip.routeNote, LIMITS.maxNoteLength),
    visits:
      checkRange(trip.visits.length, 0, LIMITS.maxVisitCount) ??
      checkEach(trip.visits, (visit) => checkText(visit.address, LIMITS.maxAddressLength)),
    passengerCount: checkRange(trip.passengerCount, 0, LIMITS.maxPassengerCount),
    passengerNames:
      checkRange(trip.passengerNames.length, 0, LIMITS.maxPassengerCount) ??
      checkEach(trip.passengerNames, (name) => checkText(name, LIMITS.maxNameLength)),
    gpsDistanceKm: checkRange(trip.gpsDistanceKm, 0, LIMITS.maxGpsDistanceKm),
    estimatedKm: checkRange(trip.estimatedKm, 0, LIMITS.maxGpsDistanceKm),
    ferryKm: checkRange(trip.ferryKm, 0, LIMITS.maxGpsDistanceKm),
    distanceKm: checkDistance(trip),
    distanceOverrideReason: checkOverrideReason(trip),
    trailerKm: checkPartialDistance(trip.trailerKm, trip),
    forestRoadKm: checkPartialDistance(trip.forestRoadKm, trip),
  });
}
