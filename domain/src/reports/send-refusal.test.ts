import { describe, expect, it } from 'vitest';
import {
  buildAgreedRate,
  buildExpense,
  buildRecipient,
  buildTrip,
  createTestId,
  RATE_TABLES,
} from '../../test/builders';
import {
  buildClaim,
  buildCorrection,
  buildMayTrips,
  buildReportSource,
  deliverReport,
  editTrip,
} from '../../test/report-builders';
import type { ReportSnapshot } from '../records';
import { generateCopy } from './generate-report';
import type { ReportSource } from './report-source';
import { findSendRefusal } from './send-refusal';

const recipient = buildRecipient();
const source = buildReportSource({ recipients: [recipient] });
const claim = buildClaim(source);

describe('findSendRefusal for a claim', () => {
  it('accepts a claim although the period has gained trips', () => {
    expect(
      findSendRefusal(claim, { ...source, trips: [...source.trips, buildTrip(), buildTrip({ type: 'private' })] }),
    ).toBeNull();
  });

  it('accepts the resending of an uncertain claim', () => {
    const uncertainClaim = { ...claim, isDeliveryUncertain: true };

    expect(findSendRefusal(uncertainClaim, { ...source, reports: [uncertainClaim] })).toBeNull();
  });

  it.each<[string, Partial<ReportSource>]>([
    ['an edited purpose', editTrip(source, 0, { purpose: 'Befaring' })],
    ['a trip made private', editTrip(source, 0, { type: 'private' })],
    ['a deleted trip', { trips: [] }],
    ['a new expense', { expenses: [buildExpense({ tripId: claim.tripIds[0] })] }],
    ['a new agreed rate', { rateTables: { ...RATE_TABLES, agreedRates: [buildAgreedRate()] } }],
    ['a changed recipient address', { recipients: [{ ...recipient, email: 'ny@example.com' }] }],
  ])('refuses a claim after %s', (_name, changes) => {
    expect(findSendRefusal(claim, { ...source, ...changes })).toBe('report_stale');
  });

  it.each<[string, Partial<ReportSnapshot>]>([
    ['amount', { lines: claim.snapshot.lines.map((line) => ({ ...line, amountNok: 4480 })) }],
    ['line count', { lines: [...claim.snapshot.lines, ...claim.snapshot.lines] }],
    ['verified address', { claimant: { ...claim.snapshot.claimant, email: 'other@example.com' } }],
  ])('refuses a snapshot with a wrong %s', (_name, changes) => {
    expect(findSendRefusal({ ...claim, snapshot: { ...claim.snapshot, ...changes } }, source)).toBe('report_stale');
  });

  it('refuses a discarded claim', () => {
    expect(findSendRefusal({ ...claim, isDiscarded: true }, source)).toBe('report_stale');
  });

  it('refuses a claim whose trip another report holds', () => {
    expect(findSendRefusal(claim, deliverReport(source, buildClaim(source)))).toBe('trips_already_claimed');
  });
});

describe('findSendRefusal for a copy', () => {
  const copy = generateCopy(claim, recipient, createTestId());

  it('accepts a copy of a sent claim whose trips have changed', () => {
    expect(findSendRefusal(copy, editTrip(deliverReport(source, claim), 0, { purpose: 'Befaring' }))).toBeNull();
  });

  it('refuses a copy of an unsent claim', () => {
    expect(findSendRefusal(copy, { ...source, reports: [claim] })).toBe('report_stale');
  });
});

describe('findSendRefusal for a correction', () => {
  const editedSource = editTrip(deliverReport(source, claim), 0, { purpose: 'Befaring' });
  const correction = buildCorrection(editedSource, claim);

  it('accepts a current correction', () => {
    expect(findSendRefusal(correction, editedSource)).toBeNull();
  });

  it('refuses a correction once an equal one is sent', () => {
    expect(findSendRefusal(correction, deliverReport(editedSource, buildCorrection(editedSource, claim)))).toBe(
      'report_stale',
    );
  });
});

it('refuses a claim of which another report holds only one trip', () => {
  const twoTripSource = buildReportSource({ trips: buildMayTrips(2) });
  const partialClaim = buildClaim(twoTripSource, { excludedTripIds: [twoTripSource.trips[0].id] });

  expect(findSendRefusal(buildClaim(twoTripSource), deliverReport(twoTripSource, partialClaim))).toBe(
    'trips_already_claimed',
  );
});

it('accepts a claim that includes private trips', () => {
  const mixedSource = { ...source, trips: [...source.trips, buildTrip({ type: 'private' })] };

  expect(findSendRefusal(buildClaim(mixedSource, { includePrivate: true }), mixedSource)).toBeNull();
});
