import type { Report } from '@veilogg/domain/records';
import {
  getReportFileName,
  listReceiptVouchers,
  renderReportCsv,
  renderReportHtml,
  REPORT_FILE_FORMATS,
  REPORT_MEDIA_TYPES,
  type ReportFileFormat,
} from '@veilogg/domain/reports';
import Papa from 'papaparse';
import { ApiError } from '../../../api/api-error';
import { findRecord } from '../../../database/record.queries';
import { getAccountDirectory } from '../../../session/account-paths';
import type { Account } from '../../../session/account.types';
import { loadReceipt } from '../../sync/services/receipt.service';
import { ReportError } from './report-error';

function getReportDirectory(account: Account, report: Report): string {
  return `${getAccountDirectory(account)}/reports/${report.id}`;
}

async function readReceiptImages(account: Account, report: Report): Promise<Map<string, string>> {
  const imagesByUri = new Map<string, string>();
  for (const { expenseId, receiptUri } of listReceiptVouchers(report.snapshot)) {
    const expense = await account.database.read((database) => findRecord(database, 'expense', expenseId));
    // A copy can list a receipt that has since been replaced or deleted.
    if (expense?.receiptUri !== receiptUri) continue;
    const path = await loadReceipt(account, expenseId, receiptUri).catch((cause: unknown) => {
      throw cause instanceof ApiError ? new ReportError('receiptUnavailable', { cause }) : cause;
    });
    imagesByUri.set(receiptUri, await account.services.files.readBase64(path));
  }
  return imagesByUri;
}

async function createFile(account: Account, report: Report, format: ReportFileFormat, path: string): Promise<void> {
  const { files, print } = account.services;
  if (report.status === 'sent') {
    const options = { path: { id: report.id } };
    await files.writeFile(
      path,
      await account.api.downloadBytes(`/reports/{id}/${format}`, REPORT_MEDIA_TYPES[format], options),
    );
  } else if (format === 'csv') {
    await files.writeFile(path, renderReportCsv(report, Papa.unparse));
  } else {
    const html = renderReportHtml(report, await readReceiptImages(account, report));
    await files.importFile(await print.printToPdf(html), path);
  }
}

/** Returns the file's URI. A file that this phone lacks is rendered, or downloaded if the report is sent. */
export async function loadReportFile(account: Account, report: Report, format: ReportFileFormat): Promise<string> {
  const { files } = account.services;
  const path = `${getReportDirectory(account, report)}/${getReportFileName(report, format)}`;
  if (!files.hasFile(path)) await createFile(account, report, format, path);
  return files.getUri(path);
}

export function loadReportFiles(account: Account, report: Report): Promise<string[]> {
  return Promise.all(REPORT_FILE_FORMATS.map((format) => loadReportFile(account, report, format)));
}

export function deleteReportFiles(account: Account, report: Report): void {
  account.services.files.deleteDirectory(getReportDirectory(account, report));
}
