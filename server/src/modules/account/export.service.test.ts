import { buffer } from 'node:stream/consumers';
import { RECORD_KINDS, tagRecords } from '@veilogg/domain/records';
import { buildTrip } from '@veilogg/domain/test/builders';
import { expect, it } from 'vitest';
import yauzl from 'yauzl';
import { createFullAccount, RECEIPT_CONTENT } from '../../../test/full-account';
import type { TestAccount } from '../../../test/test-account';
import { useTestServer } from '../../../test/use-test-server';

const server = await useTestServer();

async function downloadExport({ api }: TestAccount) {
  const { body } = await api.get('/export').responseType('blob').expect(200).expect('Content-Type', 'application/zip');
  const zipFile = await yauzl.fromBufferPromise(body);
  const contentsByPath: Record<string, Buffer> = {};
  for await (const entry of zipFile.eachEntry()) {
    contentsByPath[entry.fileName] = await buffer(await zipFile.openReadStreamPromise(entry));
  }
  return contentsByPath;
}

const { account, trip, expense, report } = await createFullAccount(server);
await createFullAccount(server);
const files = await downloadExport(account);
const trackPath = `tracks/2026-05-04_${trip.id}.gpx`;
const receiptPath = `receipts/${expense.id}_${expense.receiptUri}`;
const reportPath = `reports/${report.reference}_${report.id}`;

it("holds the account's files and no others", () => {
  expect(Object.keys(files).filter((path) => !path.startsWith('records/'))).toEqual([
    'account.json',
    'rates.json',
    trackPath,
    receiptPath,
    `${reportPath}.pdf`,
    `${reportPath}.csv`,
  ]);
});

it.each(RECORD_KINDS)("holds the account's %s", async (kind) => {
  const [record] = await account.listRecords(kind);
  expect(JSON.parse(String(files[`records/${kind}s.json`]))).toEqual([record]);
});

it('holds the track as GPX', () => {
  expect(String(files[trackPath])).toContain('<trkpt lat="59.9130000" lon="10.7480000">');
});

it('holds the receipt and the sent files unchanged', () => {
  expect([files[receiptPath], String(files[`${reportPath}.pdf`])]).toEqual([RECEIPT_CONTENT, 'PDF content']);
});

it.each([0, 200, 401])('writes %i trips as one JSON array', async (tripCount) => {
  const otherAccount = await server.createAccount();
  await otherAccount.seedRecords({
    upserts: tagRecords(
      'trip',
      Array.from({ length: tripCount }, () => buildTrip()),
    ),
  });
  const otherFiles = await downloadExport(otherAccount);
  expect(JSON.parse(String(otherFiles['records/trips.json']))).toHaveLength(tripCount);
});
