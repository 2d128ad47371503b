import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import yauzl, { type Entry, type ZipFile } from 'yauzl';

const ZIP_SIGNATURE = 'PK';
const OFFICIAL_FILE_NAME = 'matrikkelenAdresse.csv';

/** macOS adds a metadata entry whose name starts with a dot beside each file that it zips. */
async function findCsvEntry(zipFile: ZipFile): Promise<Entry> {
  const csvEntries: Entry[] = [];
  for await (const entry of zipFile.eachEntry()) {
    if (/^[^.].*\.csv$/i.test(basename(entry.fileName))) csvEntries.push(entry);
  }
  const officialEntries = csvEntries.filter(({ fileName }) => basename(fileName) === OFFICIAL_FILE_NAME);
  const [entry, ...otherEntries] = officialEntries.length > 0 ? officialEntries : csvEntries;
  if (entry && otherEntries.length === 0) return entry;
  throw new Error(`expected one ${OFFICIAL_FILE_NAME}, found ${csvEntries.length} CSV files`);
}

/** yauzl checks an entry's size but not its checksum. */
async function* readZippedCsv(filePath: string): AsyncIterable<Buffer> {
  let zipFile: ZipFile | undefined;
  try {
    zipFile = await yauzl.openPromise(filePath, { autoClose: false });
    const entry = await findCsvEntry(zipFile);
    let checksum = 0;
    for await (const chunk of await zipFile.openReadStreamPromise(entry)) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) throw new Error(`${entry.fileName} has a wrong checksum`);
  } catch (cause) {
    throw new Error('The zip archive is truncated, corrupt or not an address file', { cause });
  } finally {
    zipFile?.close();
  }
}

/** Yields the bytes of a CSV file, or of the CSV file in a zip archive. */
export async function* readCsvBytes(filePath: string): AsyncIterable<Buffer> {
  const signature = await buffer(createReadStream(filePath, { end: ZIP_SIGNATURE.length - 1 }));
  const chunks = signature.toString() === ZIP_SIGNATURE ? readZippedCsv(filePath) : createReadStream(filePath);
  // `yield*` would pass the CSV parser's errors on to `readZippedCsv`, which would report them as zip errors.
  for await (const chunk of chunks) yield chunk;
}
