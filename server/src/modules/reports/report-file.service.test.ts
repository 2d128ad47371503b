import { generateCopy } from '@veilogg/domain/reports';
import { buildExpense, buildTrip, createTestId } from '@veilogg/domain/test/builders';
import { buildMayTrips } from '@veilogg/domain/test/report-builders';
import { buildLongFieldSource } from '@veilogg/domain/test/sample-reports';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createReportAccount, extractPageTexts } from '../../../test/report-account';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();
const EXTERNAL = { deliveryMethod: 'external' };

afterEach(() => vi.restoreAllMocks());

function createAccountWithReceipts(receiptCount: number) {
  const trips = buildMayTrips(receiptCount);
  const expenses = trips.map((trip) => buildExpense({ tripId: trip.id, receiptUri: `${createTestId()}.jpg` }));
  return createReportAccount(server, { trips, expenses });
}

async function downloadPdf({ api, claim }: Awaited<ReturnType<typeof createReportAccount>>): Promise<Buffer> {
  return (await api.get(`/reports/${claim.id}/pdf`).responseType('blob').expect(200)).body;
}

describe('the PDF', () => {
  it("prints the driver's text as text", async () => {
    const trips = [buildTrip({ purpose: 'Møte; "Ås"\n=1+1\n<img src=x>', endAddress: 'Kárášjohka' })];

    const [text] = await extractPageTexts(await downloadPdf(await createReportAccount(server, { trips })));

    expect(text).toMatch(/Til: Kárášjohka\sMøte; "Ås"\s=1\+1\s<img src=x>/);
  });

  it('has one sheet for each numbered page', async () => {
    const account = await createReportAccount(server, buildLongFieldSource(60));
    await account.uploadReceipts();

    const pageTexts = await extractPageTexts(await downloadPdf(account));

    expect(pageTexts.map((text) => text.match(/Side \d+ av \d+/g))).toEqual(
      pageTexts.map((_, index) => [`Side ${index + 1} av ${pageTexts.length}`]),
    );
  });

  it('keeps the mailed bytes after the trip is deleted', async () => {
    const account = await createReportAccount(server);
    await account.sendReport().expect(200);

    await account.seedRecords({ deletions: account.claim.tripIds.map((id) => ({ kind: 'trip', id })) });

    expect(account.listMails()[0]?.attachments[0]?.content.equals(await downloadPdf(account))).toBe(true);
  });
});

describe('receipts', () => {
  it('mails 100 receipts on 34 pages', async () => {
    const account = await createAccountWithReceipts(100);
    await account.uploadReceipts();

    await account.sendReport().expect(200);

    const pageTexts = await extractPageTexts(account.listMails()[0]?.attachments[0]?.content);
    expect(pageTexts.filter((text) => text.includes('Kvitteringer'))).toHaveLength(34);
  });

  it('refuses more than 15 MB before it prints', async () => {
    const account = await createAccountWithReceipts(4);
    await account.uploadReceipts(4_000_000);
    const printPdf = vi.spyOn(server.context.pdfPrinter, 'printPdf');

    expect((await account.sendReport()).body).toMatchObject({ status: 413, code: 'report_too_large' });
    expect(printPdf).not.toHaveBeenCalled();
  });

  it('completes the PDF of a shared report when its receipt arrives', async () => {
    const account = await createAccountWithReceipts(1);
    await account.sendReport(account.claim, EXTERNAL).expect(200);
    expect((await extractPageTexts(await downloadPdf(account))).at(-1)).toContain('ikke tilgjengelig');

    await account.uploadReceipts();

    expect((await extractPageTexts(await downloadPdf(account))).at(-1)).not.toContain('ikke tilgjengelig');
  });

  it('mails a copy although a receipt is gone', async () => {
    const account = await createAccountWithReceipts(1);
    await account.sendReport(account.claim, EXTERNAL).expect(200);
    const copy = generateCopy(account.claim, account.recipient, createTestId());
    await account.pushReport(copy);

    await account.sendReport(copy).expect(200);

    expect(account.listMails()).toMatchObject([{ subject: 'Kopi: Kjørebok og reiseregning, mai 2026 – Test Sjåfør' }]);
  });
});

describe('a failed print', () => {
  it.each([
    ['email', 503],
    ['external', 200],
  ])('gives the delivery method %s the status %i', async (deliveryMethod, expectedStatus) => {
    const account = await createReportAccount(server);
    vi.spyOn(server.context.pdfPrinter, 'printPdf').mockRejectedValue(new Error('Chromium exited.'));

    expect((await account.sendReport(account.claim, { deliveryMethod })).status).toBe(expectedStatus);
  });
});
