import { tagRecords } from '@veilogg/domain/records';
import { buildClaim, editTrip } from '@veilogg/domain/test/report-builders';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createReportAccount } from '../../../test/report-account';
import { useTestServer } from '../../../test/use-test-server';
import { reports } from '../records/report-record.tables';
import { reportFiles } from './report.tables';

const server = await useTestServer();
const { database, mailer, pdfPrinter } = server.context;

afterEach(() => {
  server.mailbox.setBehaviour('accept');
  vi.restoreAllMocks();
});

describe('an SMTP failure', () => {
  it.each([
    ['refuse', 'recipient_rejected'],
    ['hang', 'mail_failed'],
  ] as const)('of kind %s answers %s, claims nothing, and permits a plain retry', async (behaviour, expectedCode) => {
    const account = await createReportAccount(server);
    await account.api.get(`/reports/${account.claim.id}/pdf`).expect(200);
    server.mailbox.setBehaviour(behaviour);

    expect((await account.sendReport()).body.code).toBe(expectedCode);
    expect(await account.listRecords('trip')).toMatchObject([{ state: 'complete', reportId: null }]);

    server.mailbox.setBehaviour('accept');
    await account.sendReport().expect(200);
  });

  it('after the transfer is uncertain, and a confirmed resend has the same Message-ID', async () => {
    const account = await createReportAccount(server);
    await account.api.get(`/reports/${account.claim.id}/pdf`).expect(200);
    server.mailbox.setBehaviour('hangAfterData');

    expect((await account.sendReport()).body).toMatchObject({ status: 504, code: 'delivery_uncertain' });

    server.mailbox.setBehaviour('accept');
    await account.sendReport().expect(409);
    await account.sendReport(account.claim, { isResendConfirmed: true }).expect(200);
    expect(account.listMails().map((mail) => mail.messageId)).toEqual(
      Array(2).fill(`<report-${account.claim.id}@example.com>`),
    );
  });
});

describe('a crash between SMTP and commit', () => {
  /** Leaves the rows that a crashed instance leaves, once its lease has expired. */
  async function createCrashedAccount() {
    const account = await createReportAccount(server);
    await account.api.get(`/reports/${account.claim.id}/pdf`).expect(200);
    await database.update(reports).set({ isDeliveryUncertain: true }).where(eq(reports.id, account.claim.id));
    await database
      .update(reportFiles)
      .set({ mailLeaseExpiresAt: '2026-01-01T00:00:00.000Z' })
      .where(eq(reportFiles.reportId, account.claim.id));
    return account;
  }

  it('finds the uncertain mark already committed', async () => {
    const account = await createReportAccount(server);
    const readReports = vi.fn(() => account.listRecords('report'));
    vi.spyOn(mailer, 'sendMail').mockImplementation(async () => void (await readReports()));

    await account.sendReport().expect(200);

    expect(readReports).toHaveResolvedWith([
      expect.objectContaining({ status: 'generated', isDeliveryUncertain: true }),
    ]);
  });

  it('makes a retry ask before it mails', async () => {
    const account = await createCrashedAccount();

    expect((await account.sendReport()).body.code).toBe('delivery_uncertain');
    expect(account.listMails()).toEqual([]);
  });

  it('holds the trips back from another report', async () => {
    const account = await createCrashedAccount();
    const otherClaim = buildClaim(account.source);
    await account.pushReport(otherClaim);

    expect((await account.sendReport(otherClaim)).body.code).toBe('trips_already_claimed');
  });

  it('stays uncertain when the resend is refused', async () => {
    const account = await createCrashedAccount();
    server.mailbox.setBehaviour('refuse');

    await account.sendReport(account.claim, { isResendConfirmed: true }).expect(502);

    expect(await account.listRecords('report')).toMatchObject([{ isDeliveryUncertain: true }]);
  });
});

describe('a push during sending', () => {
  function pushTripEdit({ source, seedRecords }: Awaited<ReturnType<typeof createReportAccount>>) {
    const { trips } = editTrip(source, 0, { purpose: 'Befaring', updatedAt: '2026-06-02T00:00:00.000Z' });
    return seedRecords({ upserts: tagRecords('trip', trips) });
  }

  it('is stored while Chromium prints, and stops the mail', async () => {
    const account = await createReportAccount(server);
    vi.spyOn(pdfPrinter, 'printPdf').mockImplementation(() => pushTripEdit(account).then(() => Buffer.from('%PDF')));

    expect((await account.sendReport()).body.code).toBe('report_stale');
  });

  it('is stored while SMTP works, and flags the report', async () => {
    const account = await createReportAccount(server);
    vi.spyOn(mailer, 'sendMail').mockImplementation(() => pushTripEdit(account));

    expect((await account.sendReport()).body).toMatchObject({ status: 'sent', isChangedAfterSending: true });
  });
});
