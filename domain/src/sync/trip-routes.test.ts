import { expect, it } from 'vitest';
import { buildTrip } from '../../test/builders';
import { reconcileRoute } from './trip-routes';

const TRIMMED_TRIP = buildTrip({ trackVersion: 'trimmed', distanceKm: 6, updatedAt: '2026-05-04T08:00:00.000Z' });
const LATER_EDIT = buildTrip({ trackVersion: 'whole', purpose: 'Befaring', updatedAt: '2026-05-04T09:00:00.000Z' });

it.each([
  ['the trim', TRIMMED_TRIP, LATER_EDIT],
  ['the later edit', LATER_EDIT, TRIMMED_TRIP],
])('keeps the shorter route and the later purpose when %s is pushed last', (_description, edit, stored) => {
  expect(reconcileRoute(edit, stored)).toMatchObject({ trackVersion: 'trimmed', distanceKm: 6, purpose: 'Befaring' });
});
