import { type Report, type TaggedRecord, tagRecords, type Trip } from '../src/records';
import {
  type ClaimOptions,
  generateReport,
  previewClaim,
  previewCorrection,
  recordDelivery,
  type ReportSource,
} from '../src/reports';
import { buildProfile, buildRecipient, buildTrip, createTestId, RATE_TABLES } from './builders';

export const MAY_2026 = { from: '2026-05-01', to: '2026-05-31' };
export const SIGNED_AT = '2026-06-01T07:30:00.000Z';

/** An account with a profile, one recipient and one complete trip in May 2026. */
export function buildReportSource(overrides: Partial<ReportSource> = {}): ReportSource {
  return {
    email: 'driver@example.com',
    profile: buildProfile(),
    vehicles: [],
    recipients: [buildRecipient()],
    favourites: [],
    rateTables: RATE_TABLES,
    trips: [buildTrip()],
    expenses: [],
    suggestions: [],
    reports: [],
    queuedReportIds: [],
    olderTrips: null,
    ...overrides,
  };
}

/** Builds trips that start at even intervals through May 2026. */
export function buildMayTrips(tripCount: number, overrides: Partial<Trip> = {}): Trip[] {
  const intervalMs = Math.floor((30 * 24 * 60) / tripCount) * 60_000;
  return Array.from({ length: tripCount }, (_, index) =>
    buildTrip({
      startedAt: new Date(Date.parse('2026-05-01T06:00:00Z') + index * intervalMs).toISOString(),
      ...overrides,
    }),
  );
}

export function previewMay(source: ReportSource, overrides: Partial<ClaimOptions> = {}) {
  const recipientId = source.recipients[0]?.id ?? null;
  return previewClaim(source, {
    period: MAY_2026,
    recipientId,
    includePrivate: false,
    excludedTripIds: [],
    ...overrides,
  });
}

/** Generates a claim for May 2026 to the first recipient. */
export function buildClaim(source = buildReportSource(), overrides: Partial<ClaimOptions> = {}): Report {
  return generateReport(source, previewMay(source, overrides), {
    id: createTestId(),
    signedAt: SIGNED_AT,
    language: 'nb',
  });
}

export function buildCorrection(source: ReportSource, claim: Report): Report {
  const preview = previewCorrection(source, claim, claim.recipientId);
  return generateReport(source, preview, { id: createTestId(), signedAt: SIGNED_AT, language: 'nb' });
}

function upsertById<Item extends { id: string }>(items: Item[], updates: Item[]): Item[] {
  return [...new Map([...items, ...updates].map((item) => [item.id, item])).values()];
}

/** Returns `source` as it is once `report` is recorded as sent. */
export function deliverReport(source: ReportSource, report: Report): ReportSource {
  const { sentReport, correctedClaim, trips } = recordDelivery(report, source, SIGNED_AT);
  return {
    ...source,
    trips: upsertById(source.trips, trips),
    reports: upsertById(source.reports, correctedClaim ? [correctedClaim, sentReport] : [sentReport]),
  };
}

/** Returns `source` with the trip at `index` edited as the app would save it. */
export function editTrip(source: ReportSource, index: number, changes: Partial<Trip>): ReportSource {
  const trips = source.trips.map((trip, tripIndex): Trip =>
    tripIndex === index ? { ...trip, state: 'complete', ...changes } : trip,
  );
  return { ...source, trips };
}

/** Lists the records of `source` for a store or a server. Its profile's id must be the user's. */
export function tagSourceRecords(source: ReportSource): TaggedRecord[] {
  return [
    ...tagRecords('profile', source.profile ? [source.profile] : []),
    ...tagRecords('vehicle', source.vehicles),
    ...tagRecords('recipient', source.recipients),
    ...tagRecords('trip', source.trips),
    ...tagRecords('expense', source.expenses),
    ...tagRecords('report', source.reports),
  ];
}
