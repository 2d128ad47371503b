import { type Report, tagRecords, type Trip } from '@veilogg/domain/records';
import type { ReportSource } from '@veilogg/domain/reports';
import { buildExpense, buildProfile, createTestId } from '@veilogg/domain/test/builders';
import {
  buildClaim,
  buildCorrection,
  buildReportSource,
  editTrip,
  tagSourceRecords,
} from '@veilogg/domain/test/report-builders';
import { beforeEach, describe, expect, it } from 'vitest';
import { startBackends } from './backends';
import { buildProblem, createVerifiedDriver, type Driver } from './driver';

describe.each(await startBackends())('$name server', (backend) => {
  let driver: Driver;
  let source: ReportSource;
  let claim: Report;

  beforeEach(async () => {
    driver = await createVerifiedDriver(backend);
    source = buildReportSource({ email: driver.email, profile: buildProfile({ id: driver.userId }) });
    claim = buildClaim(source);
    await driver.pushChanges({ upserts: tagSourceRecords({ ...source, reports: [claim] }) });
  });

  async function sendReport(report: Report, deliveryMethod: string) {
    await driver.pushChanges({ upserts: tagRecords('report', [report]) });
    return driver.api.post(`/reports/${report.id}/send`, { deliveryMethod });
  }

  function pushTripEdit(changes: Partial<Trip>) {
    const { trips } = editTrip(source, 0, { ...changes, updatedAt: '2026-06-02T00:00:00.000Z' });
    return driver.pushChanges({ upserts: tagRecords('trip', trips) });
  }

  describe('POST /reports/{id}/send', () => {
    it.each(['email', 'external'])('marks the report as sent and its trip as reported, by %s', async (method) => {
      expect(await sendReport(claim, method)).toMatchObject({ status: 200, data: { status: 'sent', totalNok: 44.8 } });
      expect(await driver.listRecords('trip')).toMatchObject([{ state: 'reported', reportId: claim.id }]);
    });

    it('gives a repeated request the first answer', async () => {
      const { data } = await sendReport(claim, 'email');

      expect(await sendReport(claim, 'email')).toMatchObject({ status: 200, data });
    });

    it('refuses to mail a snapshot whose trip has changed', async () => {
      await pushTripEdit({ purpose: 'Befaring' });

      expect(await sendReport(claim, 'email')).toMatchObject(buildProblem(409, 'report_stale'));
    });

    it('records and flags a shared report whose trip has changed, and claims the trip', async () => {
      await pushTripEdit({ purpose: 'Befaring' });

      expect((await sendReport(claim, 'external')).data).toMatchObject({ status: 'sent', isChangedAfterSending: true });
      expect(await driver.listRecords('trip')).toMatchObject([{ reportId: claim.id }]);
    });

    it('refuses to mail a second claim for a trip', async () => {
      await sendReport(claim, 'email');

      expect(await sendReport(buildClaim(source), 'email')).toMatchObject(buildProblem(409, 'trips_already_claimed'));
    });

    it('refuses to mail a report whose receipt is not uploaded', async () => {
      const expenses = [buildExpense({ tripId: claim.tripIds[0], receiptUri: 'receipt.jpg' })];
      await driver.pushChanges({ upserts: tagRecords('expense', expenses) });

      expect(await sendReport(buildClaim({ ...source, expenses }), 'email')).toMatchObject(
        buildProblem(409, 'receipt_not_uploaded'),
      );
    });

    it('clears the flag of a claim when its correction is mailed', async () => {
      await sendReport(claim, 'email');
      await pushTripEdit({ distanceKm: 12, distanceOverrideReason: 'Omkjøring' });
      const correction = buildCorrection({ ...source, trips: await driver.listRecords('trip') }, claim);

      expect((await sendReport(correction, 'email')).data).toMatchObject({ status: 'sent', totalNok: 8.96 });
      expect((await driver.listRecords('report')).map((report) => report.isChangedAfterSending)).toEqual([
        false,
        false,
      ]);
    });

    it('answers 404 for an unknown report', async () => {
      expect(await driver.api.post(`/reports/${createTestId()}/send`, {})).toMatchObject(
        buildProblem(404, 'not_found'),
      );
    });
  });

  describe.each([
    ['pdf', 'application/pdf'],
    ['csv', 'text/csv'],
  ])('GET /reports/{id}/%s', (format, mediaType) => {
    it(`answers ${mediaType}`, async () => {
      expect((await driver.api.get(`/reports/${claim.id}/${format}`)).headers['content-type']).toContain(mediaType);
    });

    it('answers 404 to another account', async () => {
      const { api } = await createVerifiedDriver(backend);

      expect(await api.get(`/reports/${claim.id}/${format}`)).toMatchObject(buildProblem(404, 'not_found'));
    });
  });
});
