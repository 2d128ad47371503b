import type { Readable } from 'node:stream';
import { toOsloDate } from '@veilogg/domain/format';
import { RECORD_KINDS, type RecordKind } from '@veilogg/domain/records';
import { asc, gt } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import type { Account } from '../auth/auth.schemas';
import { findReceipt, findTrack, listReceiptKeys, listTripsWithTrack } from '../files/file.queries';
import { listRates } from '../rates/rate.queries';
import { RECORD_TABLES } from '../records/record-tables';
import { getRecord, listRecords } from '../records/record.queries';
import { getReportFiles } from '../reports/report-file.service';
import { listReportHeaders } from '../reports/report.queries';
import { formatGpx } from './gpx';
import { createZipStream, type ZipEntry } from './zip-stream';

const RECORD_PAGE_SIZE = 200;

/** Yields a JSON array with one record per line. */
async function* readRecordsAsJson(database: Database, userId: string, kind: RecordKind): AsyncGenerator<string> {
  const idColumn = RECORD_TABLES[kind].id;
  let lastId: string | undefined;
  yield '[';
  do {
    const where = lastId === undefined ? undefined : gt(idColumn, lastId);
    const records = await listRecords(database, userId, kind, {
      where,
      orderBy: asc(idColumn),
      limit: RECORD_PAGE_SIZE,
    });
    if (lastId !== undefined && records.length > 0) yield ',';
    yield records.map((record) => `\n${JSON.stringify(record)}`).join(',');
    lastId = records.at(-1)?.id;
  } while (lastId !== undefined);
  yield '\n]\n';
}

function createJsonEntry(path: string, value: object): ZipEntry {
  return {
    path,
    async *readContent() {
      yield `${JSON.stringify(value, null, 2)}\n`;
    },
  };
}

function listRecordEntries(database: Database, userId: string): ZipEntry[] {
  return RECORD_KINDS.map((kind) => ({
    path: `records/${kind}s.json`,
    readContent: () => readRecordsAsJson(database, userId, kind),
  }));
}

async function listTrackEntries(database: Database, userId: string): Promise<ZipEntry[]> {
  const trips = await listTripsWithTrack(database, userId);
  return trips.map(({ id, startedAt }) => ({
    path: `tracks/${toOsloDate(startedAt)}_${id}.gpx`,
    async *readContent() {
      const track = await findTrack(database, userId, id);
      yield formatGpx(track?.points ?? []);
    },
  }));
}

async function listReceiptEntries(database: Database, userId: string): Promise<ZipEntry[]> {
  const keys = await listReceiptKeys(database, userId);
  return keys.map((key) => ({
    path: `receipts/${key.expenseId}_${key.receiptUri}`,
    async *readContent() {
      yield (await findReceipt(database, userId, key)) ?? '';
    },
  }));
}

async function listReportEntries(context: AppContext, userId: string): Promise<ZipEntry[]> {
  const headers = await listReportHeaders(context.database, userId);
  return headers
    .filter((header) => header.status === 'sent')
    .flatMap(({ id, reference }) =>
      (['pdf', 'csv'] as const).map((format) => ({
        path: `reports/${reference}_${id}.${format}`,
        async *readContent() {
          const report = await getRecord(context.database, userId, 'report', id);
          const files = await getReportFiles(context, userId, report);
          yield files[format];
        },
      })),
    );
}

/**
 * Streams a zip of everything that the account holds. It uses no transaction, so that a slow download holds no
 * connection; a file that is deleted during the download has an empty entry.
 */
export async function exportAccount(context: AppContext, account: Account): Promise<Readable> {
  const { database } = context;
  return createZipStream([
    createJsonEntry('account.json', account),
    createJsonEntry('rates.json', await listRates(database)),
    ...listRecordEntries(database, account.id),
    ...(await listTrackEntries(database, account.id)),
    ...(await listReceiptEntries(database, account.id)),
    ...(await listReportEntries(context, account.id)),
  ]);
}
