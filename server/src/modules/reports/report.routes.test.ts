import { buildTrip } from '@veilogg/domain/test/builders';
import { buildClaim, MAY_2026 } from '@veilogg/domain/test/report-builders';
import { describe, expect, it } from 'vitest';
import { createReportAccount } from '../../../test/report-account';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

describe('GET /reports', () => {
  it('lists headers, without discarded reports', async () => {
    const account = await createReportAccount(server);
    await account.pushReport({ ...buildClaim(account.source), isDiscarded: true });
    const { snapshot, ...expectedHeader } = account.claim;

    expect((await account.api.get('/reports')).body).toEqual({ reports: [expectedHeader] });
  });
});

describe('GET /report-source', () => {
  it("holds the period's trips, and dates the older unclaimed ones in Oslo time", async () => {
    const mayTrip = buildTrip();
    const account = await createReportAccount(server, {
      trips: [mayTrip, buildTrip({ startedAt: '2026-02-28T23:30:00.000Z' })],
    });

    expect((await account.api.get('/report-source').query(MAY_2026)).body).toMatchObject({
      trips: [mayTrip],
      olderTrips: { count: 1, earliestDate: '2026-03-01' },
    });
  });
});

describe('GET /reports/{id}/source', () => {
  it('holds the report and its trips', async () => {
    const { api, claim, source } = await createReportAccount(server);

    expect((await api.get(`/reports/${claim.id}/source`)).body).toEqual({ ...source, reports: [claim] });
  });
});

describe('POST /reports/{id}/send', () => {
  it('refuses a claim whose trip overlaps a claimed trip of the previous month', async () => {
    const aprilTrip = buildTrip({ startedAt: '2026-04-30T21:50:00.000Z' });
    const mayTrip = buildTrip({ startedAt: '2026-04-30T22:00:00.000Z' });
    const account = await createReportAccount(server, { trips: [aprilTrip, mayTrip] });
    const aprilClaim = buildClaim(account.source, { period: { from: '2026-04-01', to: '2026-04-30' } });
    await account.pushReport(aprilClaim);
    await account.sendReport(aprilClaim).expect(200);

    expect((await account.sendReport()).body).toMatchObject({ status: 409, code: 'report_stale' });
  });
});

describe("another account's report", () => {
  it('can be neither read nor sent', async () => {
    const { claim } = await createReportAccount(server);
    const otherAccount = await createReportAccount(server);

    const responses = [await otherAccount.api.get(`/reports/${claim.id}/source`), await otherAccount.sendReport(claim)];

    expect(responses.map(({ status }) => status)).toEqual([404, 404]);
  });
});
