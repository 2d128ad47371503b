import type { Page } from '@playwright/test';
import { type Expense, type Suggestion, tagRecords, type Trip } from '@veilogg/domain/records';
import { buildProfile, buildRecipient, buildTrip, createTestId } from '@veilogg/domain/test/builders';
import { buildClaim, buildReportSource } from '@veilogg/domain/test/report-builders';
import { buildRouteTrack } from '@veilogg/domain/test/route-builder';
import type { TestAccount } from '../../server/test/test-account';

export const MAY_LOGBOOK_PATH = '/portal/logbook?month=2026-05';
export const MAY_REPORTS_PATH = '/portal/reports?month=2026-05';

/** A trip that starts at 08:00 Oslo time on `day` of May 2026. */
export function buildMayTrip(day: number, overrides: Partial<Trip> = {}) {
  return buildTrip({ startedAt: `2026-05-${String(day).padStart(2, '0')}T06:00:00.000Z`, ...overrides });
}

export function buildMayDraft(day: number, overrides: Partial<Trip> = {}) {
  return buildMayTrip(day, { state: 'draft', purpose: '', ...overrides });
}

export function seedTrips(
  account: TestAccount,
  trips: Trip[],
  { expenses = [], suggestions = [] }: { expenses?: Expense[]; suggestions?: Suggestion[] } = {},
) {
  return account.seedRecords({
    upserts: [
      ...tagRecords('trip', trips),
      ...tagRecords('expense', expenses),
      ...tagRecords('suggestion', suggestions),
    ],
  });
}

/** Seeds `trip` with a straight track of 10 km in 201 points. */
export function seedRecordedTrip(account: TestAccount, trip: Trip) {
  const trackVersion = createTestId();
  const points = buildRouteTrack([{ northM: 0 }, { northM: 10_000 }], { startedAt: trip.startedAt });
  return account.seedRecords({
    upserts: tagRecords('trip', [{ ...trip, trackVersion }]),
    tracks: [{ tripId: trip.id, trackVersion, points }],
  });
}

/** Seeds the profile and the recipient that a report needs. */
export async function seedClaimant(account: TestAccount) {
  const profile = buildProfile({ id: account.userId });
  const recipient = buildRecipient({ email: `payroll-${account.userId}@example.com` });
  await account.seedRecords({
    upserts: [...tagRecords('profile', [profile]), ...tagRecords('recipient', [recipient])],
  });
  return { profile, recipient };
}

/** Seeds `trips` with a sent claim that holds them. */
export async function seedSentClaim(account: TestAccount, trips: Trip[]) {
  const { profile, recipient } = await seedClaimant(account);
  const claim = buildClaim(buildReportSource({ email: account.email, profile, recipients: [recipient], trips }));
  await account.seedRecords({ upserts: [...tagRecords('trip', trips), ...tagRecords('report', [claim])] });
  await account.api.post(`/reports/${claim.id}/send`).send({ deliveryMethod: 'external' }).expect(200);
  return { claim, recipient };
}

export function openTrip(page: Page, trip: Trip) {
  return page.goto(`${MAY_LOGBOOK_PATH}&trip=${trip.id}`);
}

/** Returns a PNG file for `setInputFiles`. */
export async function createReceiptFile(page: Page, size = { width: 600, height: 900 }) {
  const dataUrl = await page.evaluate((canvasSize) => {
    const canvas = Object.assign(document.createElement('canvas'), canvasSize);
    canvas.getContext('2d')?.fillText('PARKERING 89,50', 40, 80);
    return canvas.toDataURL('image/png');
  }, size);
  return { name: 'receipt.png', mimeType: 'image/png', buffer: Buffer.from(dataUrl.split(',')[1], 'base64') };
}
