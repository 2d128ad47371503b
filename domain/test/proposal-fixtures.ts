import type { Trip } from '../src/records';
import { buildTrip } from './builders';

export const REVERSED_ROUTE = {
  startAddress: 'Maridalsveien 600, Oslo',
  endAddress: 'Storgata 1, Oslo',
  startLat: 60.003,
  endLat: 59.913,
};

/** A draft on 12 May, on the route of `buildTrip`. */
export function buildDraft(overrides: Partial<Trip> = {}): Trip {
  return buildTrip({ state: 'draft', purpose: '', startedAt: '2026-05-12T06:00:00.000Z', ...overrides });
}
