import type { Report } from '@veilogg/domain/records';
import { listReceiptVouchers, renderReportCsv, renderReportHtml } from '@veilogg/domain/reports';
import Papa from 'papaparse';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { ProblemError } from '../../http/problem';
import { findReceipt } from '../files/file.queries';
import { findReportFiles, insertReportFiles, type ReportFiles } from './report-file.queries';

const BYTES_PER_MB = 1_000_000;

/** Bounds the memory of one print. */
const MAX_DOWNLOAD_SIZE_MB = 60;

export function assertSizeWithin(byteCount: number, maxSizeMb: number): void {
  if (byteCount > maxSizeMb * BYTES_PER_MB) {
    throw new ProblemError(413, 'report_too_large', `The files of the report exceed ${maxSizeMb} MB.`);
  }
}

/** Returns the uploaded receipts in base64. It stops reading as soon as they exceed `maxSizeMb`. */
async function readReceiptImages(
  executor: Executor,
  userId: string,
  report: Report,
  maxSizeMb: number,
): Promise<Map<string, string>> {
  const imagesByUri = new Map<string, string>();
  let byteCount = 0;
  for (const { expenseId, receiptUri } of listReceiptVouchers(report.snapshot)) {
    const content = await findReceipt(executor, userId, { expenseId, receiptUri });
    if (!content) continue;
    byteCount += content.length;
    // A sent report stays available, with the receipts that fit.
    if (report.status === 'sent' && byteCount > maxSizeMb * BYTES_PER_MB) break;
    assertSizeWithin(byteCount, maxSizeMb);
    imagesByUri.set(receiptUri, content.toString('base64'));
  }
  return imagesByUri;
}

async function renderFiles(
  { pdfPrinter }: AppContext,
  report: Report,
  receiptImages: Map<string, string>,
): Promise<ReportFiles> {
  const pdf = await pdfPrinter.printPdf(renderReportHtml(report, receiptImages)).catch((cause: unknown) => {
    throw new ProblemError(503, 'pdf_failed', 'Chromium did not print the report.', { cause });
  });
  return { pdf, csv: Buffer.from(renderReportCsv(report, Papa.unparse)) };
}

/** Returns the stored files, after rendering and storing them at the first call. Call it outside any transaction. */
export async function getReportFiles(
  context: AppContext,
  userId: string,
  report: Report,
  maxSizeMb: number = MAX_DOWNLOAD_SIZE_MB,
): Promise<ReportFiles> {
  const { database } = context;
  const storedFiles = await findReportFiles(database, userId, report.id);
  if (storedFiles) return storedFiles;

  const receiptImages = await readReceiptImages(database, userId, report, maxSizeMb);
  // A copy waits for no receipt: its original may list an expense that has since been deleted.
  const awaitedVouchers = report.kind === 'copy' ? [] : listReceiptVouchers(report.snapshot);
  const missingVoucher = awaitedVouchers.find(({ receiptUri }) => !receiptImages.has(receiptUri));
  if (missingVoucher && report.status !== 'sent') {
    throw new ProblemError(
      409,
      'receipt_not_uploaded',
      `The receipt of expense ${missingVoucher.expenseId} is not uploaded.`,
    );
  }

  const files = await renderFiles(context, report, receiptImages);
  // The phone that shared this report may still upload the receipt, so the incomplete PDF is not kept.
  if (missingVoucher) return files;
  await insertReportFiles(database, userId, report.id, files);
  // A concurrent request may have stored its files first.
  return (await findReportFiles(database, userId, report.id)) ?? files;
}
