import { type Report, tagRecords } from '@veilogg/domain/records';
import { listReceiptVouchers, type ReportSource } from '@veilogg/domain/reports';
import { buildProfile, buildRecipient } from '@veilogg/domain/test/builders';
import { buildClaim, buildReportSource, SIGNED_AT, tagSourceRecords } from '@veilogg/domain/test/report-builders';
import { extractText } from 'unpdf';
import type { TestServer } from './test-server';

/** 8 by 8 grey pixels. */
const JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  'base64',
);

export async function extractPageTexts(pdf: Buffer | undefined): Promise<string[]> {
  return (await extractText(new Uint8Array(pdf ?? []))).text;
}

/** Creates an account with its own recipient, and pushes a generated claim for May 2026. */
export async function createReportAccount(server: TestServer, overrides: Partial<ReportSource> = {}) {
  const account = await server.createAccount();
  const recipient = buildRecipient({ ...overrides.recipients?.[0], email: `payroll-${account.userId}@example.com` });
  const profile = buildProfile({ ...overrides.profile, id: account.userId });
  const source = buildReportSource({ ...overrides, email: account.email, profile, recipients: [recipient] });
  const claim = { ...buildClaim(source), updatedAt: SIGNED_AT };
  await account.seedRecords({ upserts: tagSourceRecords({ ...source, reports: [claim] }) });

  return {
    ...account,
    source,
    recipient,
    claim,
    pushReport: (report: Report) => account.seedRecords({ upserts: tagRecords('report', [report]) }),
    sendReport: (report = claim, body = {}) => account.api.post(`/reports/${report.id}/send`).send(body),
    listMails: () => server.mailbox.listMails(recipient.email),
    /** Uploads a JPEG with `paddingByteCount` trailing bytes for each receipt of the claim. */
    async uploadReceipts(paddingByteCount = 0) {
      for (const { expenseId, receiptUri } of listReceiptVouchers(claim.snapshot)) {
        const content = Buffer.concat([JPEG, Buffer.alloc(paddingByteCount)]);
        await account.api
          .put(`/expenses/${expenseId}/receipt`)
          .query({ receiptUri })
          .type('image/jpeg')
          .send(content)
          .expect(204);
      }
    },
  };
}
