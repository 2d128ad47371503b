import { describe, expect, it } from 'vitest';
import { buildFavourite, buildTrip } from '../../test/builders';
import { buildDraft, REVERSED_ROUTE } from '../../test/proposal-fixtures';
import { describeProposal } from './proposal-texts';
import { proposeDetails } from './propose-details';

const VISIT = {
  lat: 59.95,
  lng: 10.748,
  address: 'Sandakerveien 10, Oslo',
  favouriteId: null,
  arrivedAt: '2026-05-12T06:08:00.000Z',
  durationMinutes: 6,
};
const WITH_PASSENGER = { passengerCount: 1, passengerNames: ['Passasjer En'] };

describe('from earlier trips', () => {
  it('proposes the type, purpose and favourite of the same route', () => {
    const { details } = proposeDetails(buildDraft(), [buildTrip({ favouriteId: 'f1' })], []);
    expect(details).toEqual({ type: 'work', purpose: 'Kundemøte', favouriteId: 'f1', passengerNames: [] });
  });

  it('gives the date of the latest trip as the reason', () => {
    expect(describeProposal(proposeDetails(buildDraft(), [buildTrip()], []), 'en')).toBe('As on 4 May');
  });

  it('proposes the outward purpose for the return leg', () => {
    expect(proposeDetails(buildDraft(REVERSED_ROUTE), [buildTrip()], [])).toMatchObject({
      details: { purpose: 'Kundemøte' },
      reason: { code: 'return_leg' },
    });
  });

  it('prefers the same direction to the other one', () => {
    const history = [buildTrip(), buildTrip({ ...REVERSED_ROUTE, purpose: 'Retur' })];
    expect(proposeDetails(buildDraft(REVERSED_ROUTE), history, []).details?.purpose).toBe('Retur');
  });

  it("prefers them to a favourite's default", () => {
    expect(proposeDetails(buildDraft(), [buildTrip({ type: 'private' })], [buildFavourite()]).details?.type).toBe(
      'private',
    );
  });

  it('proposes passengers who were on every one', () => {
    const history = [buildTrip(WITH_PASSENGER), buildTrip(WITH_PASSENGER)];
    expect(proposeDetails(buildDraft(), history, []).details?.passengerNames).toEqual(['Passasjer En']);
  });

  it('proposes no passenger who was on only some', () => {
    expect(proposeDetails(buildDraft(), [buildTrip(WITH_PASSENGER), buildTrip()], []).details?.passengerNames).toEqual(
      [],
    );
  });

  it('ignores a different purpose before the latest three trips', () => {
    const history = [buildTrip(), buildTrip(), buildTrip(), buildTrip({ purpose: 'Befaring' })];
    expect(proposeDetails(buildDraft(), history, []).details?.purpose).toBe('Kundemøte');
  });

  it('accepts a visit that the earlier trip had too', () => {
    expect(proposeDetails(buildDraft({ visits: [VISIT] }), [buildTrip({ visits: [VISIT] })], []).reason.code).toBe(
      'same_route',
    );
  });

  it('accepts a length that is 20 % above the earlier one', () => {
    expect(proposeDetails(buildDraft({ distanceKm: 12 }), [buildTrip()], []).reason.code).toBe('same_route');
  });
});

describe('from a favourite', () => {
  it.each([
    ['to', {}],
    ['from', REVERSED_ROUTE],
  ])('proposes its default purpose for a trip %s it', (_direction, route) => {
    const favourite = buildFavourite();
    expect(proposeDetails(buildDraft(route), [], [favourite]).details).toMatchObject({
      purpose: 'Byggemøte',
      favouriteId: favourite.id,
    });
  });

  it('gives its name, unchanged, as the reason', () => {
    const proposal = proposeDetails(buildDraft(), [], [buildFavourite({ name: 'A$& B' })]);
    expect(describeProposal(proposal, 'nb')).toBe('Standardformålet for A$& B');
  });
});

it.each([
  ['a signal warning', { signalWarnings: ['weak_signal'] }, [buildTrip()], 'signal_warning'],
  ['an unknown visit', { visits: [VISIT] }, [buildTrip()], 'unknown_visit'],
  ['a length 21 % above the usual', { distanceKm: 12.1 }, [buildTrip()], 'unusual_length'],
  ['a length 21 % below the usual', { distanceKm: 7.9 }, [buildTrip()], 'unusual_length'],
  ['a long detour to a favourite', { distanceKm: 25 }, [], 'unusual_length'],
  ['a length of 0', { distanceKm: 0 }, [], 'unusual_length'],
  ['different earlier purposes', {}, [buildTrip(), buildTrip({ purpose: 'Befaring' })], 'history_disagrees'],
  ['different earlier types', {}, [buildTrip(), buildTrip({ type: 'private' })], 'history_disagrees'],
  ['an end 200 m from the earlier one', { endLat: 60.0048 }, [buildTrip()], 'new_route'],
])('proposes nothing with %s', (_description, overrides, history, code) => {
  expect(proposeDetails(buildDraft(overrides), history, [buildFavourite()])).toEqual({
    details: null,
    reason: { code },
  });
});
