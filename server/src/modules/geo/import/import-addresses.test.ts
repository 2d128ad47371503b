import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { ZipFile } from 'yazl';
import { formatAddressCsv } from '../../../../test/address-files';
import { withLoopbackServer } from '../../../../test/loopback-server';
import { useTestServer } from '../../../../test/use-test-server';
import { describeError } from '../../../imports/describe-error';
import type { ImportOptions } from '../../../imports/import-options';
import { addresses, streets } from '../geo.tables';
import { importAddresses } from './import-addresses';

const { database, config } = (await useTestServer()).context;
const inputDirectory = await mkdtemp(join(tmpdir(), 'veilogg-test-'));

const STORED_CSV = formatAddressCsv([{}, { kommunenummer: 3420, adressenavn: 'Liavegen' }]);
const NEW_CSV = formatAddressCsv([{ adressenavn: 'Nygata' }]);
const LONG_CSV = formatAddressCsv(
  Array.from({ length: 3000 }, (_, index) => ({ adressenavn: 'Langgata', nummer: index + 1 })),
);

async function importContent(content: string | Buffer, options?: ImportOptions) {
  const filePath = join(inputDirectory, 'input');
  await writeFile(filePath, content);
  return importAddresses(config.DATABASE_URL, filePath, options);
}

function createZip(files: Record<string, string>, compress = true) {
  const zipFile = new ZipFile();
  for (const [name, text] of Object.entries(files)) zipFile.addBuffer(Buffer.from(text), name, { compress });
  zipFile.end();
  return buffer(zipFile.outputStream);
}

async function listStreetNames() {
  const rows = await database.select().from(streets).orderBy(streets.streetName);
  return rows.map((row) => row.streetName);
}

const ZIP = await createZip({ 'Oslo/matrikkelenAdresse.csv': NEW_CSV, '__MACOSX/Oslo/._matrikkelenAdresse.csv': '' });
const corruptZip = await createZip({ 'matrikkelenAdresse.csv': NEW_CSV }, false);
corruptZip.write('By', corruptZip.indexOf('Nygata'));

beforeEach(() => importContent(STORED_CSV, { allowsShrinkage: true }));
afterAll(() => rm(inputDirectory, { recursive: true }));

describe('importAddresses', () => {
  it('replaces only the municipalities that the file holds', async () => {
    await importContent(NEW_CSV);
    expect(await listStreetNames()).toEqual(['Liavegen', 'Nygata']);
  });

  it('is repeatable', async () => {
    await importContent(STORED_CSV);
    expect(await database.$count(addresses)).toBe(2);
  });

  it('stores one copy when two imports overlap', async () => {
    await Promise.all([1, 2].map(() => importAddresses(config.DATABASE_URL, join(inputDirectory, 'input'))));
    expect(await database.$count(addresses)).toBe(2);
  });

  it('reads a zip archive', async () => {
    expect(await importContent(ZIP)).toEqual({ addressCount: 1, municipalityCount: 1 });
  });

  it('downloads a URL', async () => {
    await withLoopbackServer(
      (_, response) => response.end(ZIP),
      (url) => importAddresses(config.DATABASE_URL, url),
    );
    expect(await listStreetNames()).toEqual(['Liavegen', 'Nygata']);
  });

  it('rejects a file that would remove most of a municipality', async () => {
    await importContent(LONG_CSV);
    await expect(importContent(NEW_CSV)).rejects.toThrow('1 addresses of municipality 0301 and the database has 3000');
  });

  it('names a missing file', async () => {
    await expect(importAddresses(config.DATABASE_URL, join(inputDirectory, 'absent.zip'))).rejects.toThrow(
      'no such file',
    );
  });
});

it.each([
  ['an empty file', '', 'The input is empty'],
  ['a header without rows', formatAddressCsv([]), 'The input is empty'],
  ['a file that is cut after several batches', LONG_CSV.slice(0, -40), 'Row 3001 is invalid'],
  ['a truncated zip', ZIP.subarray(0, 200), 'The zip archive is truncated'],
  ['a corrupt zip', corruptZip, 'wrong checksum'],
  ['a zip of another format', await createZip({ 'adresser.gml': '<gml/>' }), 'found 0 CSV files'],
])('keeps the stored addresses after %s', async (_, content, expectedMessage) => {
  expect(await importContent(content).catch(describeError)).toContain(expectedMessage);
  expect(await listStreetNames()).toEqual(['Liavegen', 'Storgata']);
});
