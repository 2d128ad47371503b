import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { downloadWithRetries, parseHttpUrl } from '../../../imports/download';
import type { ImportOptions } from '../../../imports/import-options';
import type { Address } from '../address';
import { parseAddressCsv } from './parse-address-csv';
import { readCsvBytes } from './read-csv-bytes';
import { type AddressImportSummary, replaceAddresses } from './replace-addresses';

const ADDRESSES_PER_PROGRESS_LINE = 100_000;

async function* readAddresses(filePath: string, { reportProgress }: ImportOptions): AsyncIterable<Address[]> {
  let addressCount = 0;
  let reportedCount = 0;
  for await (const batch of parseAddressCsv(readCsvBytes(filePath))) {
    yield batch;
    addressCount += batch.length;
    if (addressCount >= reportedCount + ADDRESSES_PER_PROGRESS_LINE) {
      reportedCount += ADDRESSES_PER_PROGRESS_LINE;
      reportProgress?.(`Read ${reportedCount} addresses`);
    }
  }
}

/** Imports Kartverket's zip or CSV from `source`, a file path or an http(s) URL. */
export async function importAddresses(
  databaseUrl: string,
  source: string,
  options: ImportOptions = {},
): Promise<AddressImportSummary> {
  const url = parseHttpUrl(source);
  if (!url) return replaceAddresses(databaseUrl, readAddresses(source, options), options);

  // A zip archive's directory is at its end, so the download goes to a file first.
  const downloadDirectory = await mkdtemp(join(tmpdir(), 'veilogg-addresses-'));
  try {
    const filePath = join(downloadDirectory, 'download');
    options.reportProgress?.(`Downloading ${url}`);
    await downloadWithRetries(url, (body) => pipeline(body, createWriteStream(filePath)), options);
    return await importAddresses(databaseUrl, filePath, options);
  } finally {
    await rm(downloadDirectory, { recursive: true });
  }
}
