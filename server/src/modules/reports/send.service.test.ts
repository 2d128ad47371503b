import { buildProfile, buildRecipient } from '@veilogg/domain/test/builders';
import { buildClaim } from '@veilogg/domain/test/report-builders';
import { describe, expect, it } from 'vitest';
import { createReportAccount, extractPageTexts } from '../../../test/report-account';
import { useTestServer } from '../../../test/use-test-server';
import { consumeRateLimit } from '../../rate-limits/rate-limit';
import { REPORT_MAIL_LIMIT } from './send.service';

const server = await useTestServer();

describe('the report mail', () => {
  it('has a PDF and a CSV that both state the amount', async () => {
    const account = await createReportAccount(server);

    await account.sendReport().expect(200);

    const [pdf, csv] = account.listMails()[0]?.attachments ?? [];
    expect(pdf?.filename).toBe(`Kjorebok_${account.claim.reference}_Test-Sjafor.pdf`);
    expect(await extractPageTexts(pdf?.content)).toEqual([expect.stringContaining('Til utbetaling 44,80')]);
    expect(csv?.content.toString()).toMatch(/^\ufeffType;.*\r\nTur;.*;44,80;/);
  });

  it('has the driver as Reply-To', async () => {
    const account = await createReportAccount(server);

    await account.sendReport().expect(200);

    expect(account.listMails()[0]?.replyTo?.value).toEqual([{ name: 'Test Sjåfør', address: account.email }]);
  });

  it('gains no header from a line break in a name', async () => {
    const name = 'Test\r\nBcc: other@example.com';
    const account = await createReportAccount(server, {
      profile: buildProfile({ displayName: name }),
      recipients: [buildRecipient({ name })],
    });

    await account.sendReport().expect(200);

    const [mail] = account.listMails();
    expect(mail?.recipients).toEqual([account.recipient.email]);
    expect(mail?.headers.has('bcc')).toBe(false);
  });

  it('is not sent for an external delivery', async () => {
    const account = await createReportAccount(server);

    await account.sendReport(account.claim, { deliveryMethod: 'external' }).expect(200);

    expect(account.listMails()).toEqual([]);
  });

  it('is refused for a snapshot whose amount the trips do not give', async () => {
    const account = await createReportAccount(server);
    const claim = buildClaim(account.source);
    const lines = claim.snapshot.lines.map((line) => ({ ...line, amountNok: 4480 }));
    await account.pushReport({ ...claim, snapshot: { ...claim.snapshot, lines } });

    expect((await account.sendReport(claim)).body.code).toBe('report_stale');
  });

  it('is refused above the daily limit', async () => {
    const account = await createReportAccount(server);
    for (let mailCount = 0; mailCount < 20; mailCount++)
      await consumeRateLimit(server.context, REPORT_MAIL_LIMIT, account.userId);

    expect((await account.sendReport()).body).toMatchObject({ status: 429, code: 'rate_limited' });
  });
});

describe('sending once', () => {
  it('mails nothing more for a retry', async () => {
    const account = await createReportAccount(server);

    await account.sendReport().expect(200);
    await account.sendReport().expect(200);

    expect(account.listMails()).toHaveLength(1);
  });

  it('mails once for concurrent requests, and answers 200 to each', async () => {
    const account = await createReportAccount(server);

    await Promise.all(Array.from({ length: 3 }, () => account.sendReport().expect(200)));

    expect(account.listMails()).toHaveLength(1);
  });

  it('mails one of two overlapping reports that are sent concurrently', async () => {
    const account = await createReportAccount(server);
    const otherClaim = buildClaim(account.source, { period: { from: '2026-04-15', to: '2026-05-15' } });
    await account.pushReport(otherClaim);

    const responses = await Promise.all([account.sendReport(), account.sendReport(otherClaim)]);

    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual(['sent', 'trips_already_claimed']);
    expect(account.listMails()).toHaveLength(1);
  });
});
