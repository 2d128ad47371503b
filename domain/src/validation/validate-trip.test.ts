import { expect, it } from 'vitest';
import { buildTrip } from '../../test/builders';
import { validateTrip } from './validate-trip';

const override = { gpsDistanceKm: 10, distanceOverrideReason: 'Omkjøring' };

it.each([
  ['a purpose of 200 characters', { purpose: 'x'.repeat(200) }],
  ['a private trip without a purpose', { type: 'private', purpose: '' }],
  ['a draft of 0.0 km without a purpose', { state: 'draft', purpose: '', distanceKm: 0 }],
  ['an override of 0.1 km', { ...override, distanceKm: 0.1 }],
  ['an override of 2,000 km', { ...override, distanceKm: 2000 }],
  ['a manual trip without a reason', { gpsDistanceKm: null, distanceKm: 12 }],
  ['a ferry deduction without a reason', { gpsDistanceKm: 18, ferryKm: 8, distanceKm: 10 }],
  ['8 passengers', { passengerCount: 8 }],
  ['a trailer for the whole distance', { trailerKm: 10 }],
  ['a purpose with an emoji', { purpose: 'Møte 🚗' }],
  [
    '20 minutes across the end of summer time',
    { startedAt: '2026-10-25T00:50:00.000Z', endedAt: '2026-10-25T01:10:00.000Z' },
  ],
])('accepts %s', (_description, overrides) => {
  expect(validateTrip(buildTrip(overrides))).toEqual([]);
});

it.each([
  ['a purpose of 201 characters', { purpose: 'x'.repeat(201) }, 'purpose', 'too_long'],
  ['a complete work trip without a purpose', { purpose: ' ' }, 'purpose', 'required'],
  ['a NUL character', { purpose: 'a\0b' }, 'purpose', 'invalid_character'],
  ['a manual trip of 0.0 km', { gpsDistanceKm: null, distanceKm: 0 }, 'distanceKm', 'out_of_range'],
  ['a manual trip of 2,000.1 km', { gpsDistanceKm: null, distanceKm: 2000.1 }, 'distanceKm', 'out_of_range'],
  [
    'a reason of spaces',
    { ...override, distanceKm: 12, distanceOverrideReason: '  ' },
    'distanceOverrideReason',
    'override_reason_required',
  ],
  ['a passenger name of 101 characters', { passengerNames: ['En', 'x'.repeat(101)] }, 'passengerNames', 'too_long'],
  ['an override of 0.0 km', { ...override, distanceKm: 0 }, 'distanceKm', 'out_of_range'],
  ['an override of 2,000.1 km', { ...override, distanceKm: 2000.1 }, 'distanceKm', 'out_of_range'],
  [
    'an override without a reason',
    { gpsDistanceKm: 10, distanceKm: 12 },
    'distanceOverrideReason',
    'override_reason_required',
  ],
  ['9 passengers', { passengerCount: 9 }, 'passengerCount', 'out_of_range'],
  ['a trailer for more than the distance', { trailerKm: 10.1 }, 'trailerKm', 'exceeds_distance'],
  ['an end equal to the start', { endedAt: '2026-05-04T06:00:00.000Z' }, 'endedAt', 'end_before_start'],
])('rejects %s', (_description, overrides, field, code) => {
  expect(validateTrip(buildTrip(overrides))).toMatchObject([{ field, code }]);
});
