import { describe, expect, it } from 'vitest';
import { buildAgreedRate, buildTrip, RATE_TABLES } from '../../test/builders';
import { buildRecordedTrip } from '../../test/recorded-trip';
import { submitTripForm } from '../../test/submit-trip-form';
import { createManualTrip } from './create-trip';
import type { TripFormValues } from './trip-form-values';

const draft = buildTrip({ state: 'draft', purpose: '' });
const reportedTrip = buildTrip({ state: 'reported', reportId: 'report' });

describe('applyTripForm: state', () => {
  it('completes a work trip with a purpose', () => {
    expect(submitTripForm(draft, { purpose: ' Befaring ' }).trip).toMatchObject({
      state: 'complete',
      purpose: 'Befaring',
      amountNok: 44.8,
    });
  });

  it('completes a private trip without a purpose, at 0 NOK', () => {
    expect(submitTripForm(draft, { type: 'private' }).trip).toMatchObject({ state: 'complete', amountNok: 0 });
  });

  it('saves a work trip without a purpose as a draft', () => {
    expect(submitTripForm(draft, { routeNote: 'Omkjøring' })).toMatchObject({
      trip: { state: 'draft' },
      issues: [],
      isChanged: true,
    });
  });

  it('completes an unedited draft whose purpose came from a favourite', () => {
    expect(submitTripForm(buildTrip({ state: 'draft' }), {})).toMatchObject({
      trip: { state: 'complete' },
      isChanged: true,
    });
  });

  it('returns a reported trip to complete and keeps its reportId', () => {
    expect(submitTripForm(reportedTrip, { purpose: 'Befaring' }).trip).toMatchObject({
      state: 'complete',
      reportId: 'report',
    });
  });

  it('requires a purpose on a claimed work trip', () => {
    expect(submitTripForm(reportedTrip, { purpose: '' }).issues).toEqual([{ field: 'purpose', code: 'required' }]);
  });

  it.each<Partial<TripFormValues>>([
    {},
    { purpose: 'Kundemøte ' },
    { distanceKm: '10 km' },
    { trailerKm: '0' },
    { distanceOverrideReason: 'Unused' },
    { start: { address: 'Storgata 1, Oslo', lat: null, lng: null } },
  ])('reports no change for the edits %j', (edits) => {
    expect(submitTripForm(reportedTrip, edits)).toEqual({ trip: reportedTrip, issues: [], isChanged: false });
  });
});

describe('applyTripForm: amount', () => {
  it('prices 12.3 km with two passengers at 79.70 NOK', () => {
    const edits = { distanceKm: '12,3', passengerNames: ['Passasjer En', 'Passasjer To'] };
    expect(submitTripForm(buildTrip({ gpsDistanceKm: null }), edits).trip.amountNok).toBe(79.7);
  });

  it('counts a passenger without a name', () => {
    expect(submitTripForm(draft, { passengerNames: ['', 'Passasjer En'] }).trip).toMatchObject({
      passengerCount: 2,
      passengerNames: ['Passasjer En'],
    });
  });

  it('applies an agreed rate from 1 January to a start at 00:30 Oslo time', () => {
    const rateTables = { ...RATE_TABLES, agreedRates: [buildAgreedRate({ validFrom: '2027-01-01', perKmNok: 5.3 })] };
    const edits = { startDate: '2027-01-01', startTime: '00:30', endDate: '2027-01-01', endTime: '00:50' };
    expect(submitTripForm(draft, edits, { rateTables }).trip).toMatchObject({
      startedAt: '2026-12-31T23:30:00.000Z',
      amountNok: 53,
    });
  });
});

describe('applyTripForm: places', () => {
  it('drops the coordinates of a retyped address', () => {
    const end = { address: 'Torget 1, Bergen', lat: draft.endLat, lng: draft.endLng };
    expect(submitTripForm(draft, { end }).trip).toMatchObject({
      endAddress: 'Torget 1, Bergen',
      endLat: null,
      endLng: null,
    });
  });

  it('stores the coordinates of a searched address', () => {
    const end = { address: 'Torget 1, Bergen', lat: 60.39, lng: 5.32 };
    expect(submitTripForm(draft, { end }).trip).toMatchObject({ endLat: 60.39, endLng: 5.32 });
  });

  it('rejects a cleared address', () => {
    expect(submitTripForm(draft, { end: { address: ' ', lat: null, lng: null } }).issues).toEqual([
      { field: 'end', code: 'required' },
    ]);
  });

  it('accepts a recorded trip that is not geocoded yet', () => {
    expect(submitTripForm(buildTrip({ startAddress: '', endAddress: '' }), { purpose: 'Befaring' }).issues).toEqual([]);
  });

  it('requires both addresses and the distance of a manual trip', () => {
    const trip = createManualTrip({ id: 'trip', vehicleId: null, now: '2026-05-04T10:00:00.000Z' });
    expect(submitTripForm(trip, {}).issues).toEqual([
      { field: 'start', code: 'required' },
      { field: 'end', code: 'required' },
      { field: 'distanceKm', code: 'required' },
    ]);
  });
});

describe('applyTripForm: a trip that changed while the form was open', () => {
  it('keeps a late address', () => {
    const { trip } = submitTripForm({ ...draft, endAddress: '' }, { purpose: 'Befaring' }, { latestTrip: draft });
    expect(trip).toMatchObject({ endAddress: 'Maridalsveien 600, Oslo', purpose: 'Befaring' });
  });

  it('prefers a typed address to a late one', () => {
    const end = { address: 'Lageret', lat: null, lng: null };
    expect(submitTripForm({ ...draft, endAddress: '' }, { end }, { latestTrip: draft }).trip.endAddress).toBe(
      'Lageret',
    );
  });

  it('does not turn a ferry deduction into an override', () => {
    const latestTrip = { ...draft, ferryKm: 3, distanceKm: 7 };
    expect(submitTripForm(draft, { purpose: 'Befaring' }, { latestTrip })).toMatchObject({
      trip: { distanceKm: 7 },
      issues: [],
    });
  });

  it('keeps both a typed passenger and one from an accepted suggestion', () => {
    const latestTrip = { ...draft, passengerCount: 1, passengerNames: ['Passasjer To'] };
    const { trip } = submitTripForm(draft, { passengerNames: ['Passasjer En'] }, { latestTrip });
    expect(trip).toMatchObject({ passengerCount: 2, passengerNames: ['Passasjer En', 'Passasjer To'] });
  });

  it('renames one visit and keeps the late address of another', () => {
    const { trip: latestTrip } = buildRecordedTrip([
      { driveKm: 1 },
      { visitMinutes: 5 },
      { driveKm: 1 },
      { visitMinutes: 5 },
      { driveKm: 1 },
    ]);
    const openedTrip = { ...latestTrip, visits: latestTrip.visits.map((visit) => ({ ...visit, address: '' })) };
    const visitEdits = [{ arrivedAt: '2026-05-04T06:01:00.000Z', address: 'Lageret' }];
    const { visits } = submitTripForm(openedTrip, { visitEdits }, { latestTrip }).trip;
    expect(visits.map((visit) => visit.address)).toEqual(['Lageret', 'Mellomveien 5, Oslo']);
  });
});

describe('applyTripForm: distance', () => {
  it('requires a reason for an override', () => {
    expect(submitTripForm(draft, { distanceKm: '12' }).issues).toEqual([
      { field: 'distanceOverrideReason', code: 'override_reason_required' },
    ]);
  });

  it('restores the measured distance for a blank field', () => {
    const trip = buildTrip({ gpsDistanceKm: 10, distanceKm: 12, distanceOverrideReason: 'Tunnel' });
    expect(submitTripForm(trip, { distanceKm: '' }).trip).toMatchObject({
      distanceKm: 10,
      distanceOverrideReason: null,
    });
  });

  it('accepts a measured distance of 0', () => {
    expect(submitTripForm(buildTrip({ distanceKm: 0 }), { purpose: 'Befaring' }).issues).toEqual([]);
  });
});

describe('applyTripForm: limits', () => {
  const manualTrip = buildTrip({ gpsDistanceKm: null });

  it.each<[keyof TripFormValues, unknown]>([
    ['distanceKm', '0,1'],
    ['distanceKm', '2 000'],
    ['purpose', 'x'.repeat(200)],
    ['passengerNames', Array(8).fill('Passasjer')],
    ['trailerKm', '10'],
    ['endTime', '08:01'],
  ])('accepts %s at its limit (case %#)', (field, value) => {
    expect(submitTripForm(manualTrip, { [field]: value }).issues).toEqual([]);
  });

  it.each<[keyof TripFormValues, string, unknown]>([
    ['distanceKm', 'out_of_range', '0,09'],
    ['distanceKm', 'out_of_range', '2000,01'],
    ['distanceKm', 'ambiguous_number', '1.234'],
    ['distanceKm', 'misplaced_separator', '12,3,4'],
    ['purpose', 'too_long', 'x'.repeat(201)],
    ['passengerNames', 'out_of_range', Array(9).fill('Passasjer')],
    ['trailerKm', 'exceeds_distance', '10,1'],
    ['forestRoadKm', 'not_a_number', 'mye'],
    ['endTime', 'end_before_start', '08:00'],
    ['endTime', 'invalid_time', '25:00'],
    ['startDate', 'invalid_date', ''],
  ])('rejects %s with %s (case %#)', (field, code, value) => {
    expect(submitTripForm(manualTrip, { [field]: value }).issues).toMatchObject([{ field, code }]);
  });
});
