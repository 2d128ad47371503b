import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { formatAddressCsv } from '../../../../test/address-files';
import { describeError } from '../../../imports/describe-error';
import { parseAddressCsv } from './parse-address-csv';

const CSV = formatAddressCsv([{}]);
const ADDRESS = {
  municipalityNumber: '0301',
  streetName: 'Storgata',
  houseNumber: 1,
  houseLetter: '',
  postalTown: 'Oslo',
  keywords: '0155 OSLO ',
  lat: 59.913,
  lng: 10.748,
};

async function parseChunks(...chunks: (string | Buffer)[]) {
  const batches = await Array.fromAsync(parseAddressCsv(Readable.from(chunks.map((chunk) => Buffer.from(chunk)))));
  return batches.flat();
}

describe('parseAddressCsv', () => {
  it.each([
    ['the official layout', CSV],
    ['LF without a byte order mark', CSV.slice(1).replaceAll('\r', '')],
    ['commas', CSV.replaceAll(';', ',')],
    ['tabs', CSV.replaceAll(';', '\t')],
    ['quoted cells', CSV.replace(/[^;\r\n\ufeff]+/g, '"$&"')],
    ['whole numbers with a point', formatAddressCsv([{ nummer: '1.0', postnummer: '155.0' }])],
    ['blank rows', `${CSV}\r\n;;;\r\n`],
    [
      "a spreadsheet's numbers",
      formatAddressCsv([{ kommunenummer: 301, postnummer: 155, Nord: '59,913', Øst: '10,748' }]),
    ],
  ])('reads %s', async (_, text) => {
    expect(await parseChunks(text)).toEqual([ADDRESS]);
  });

  it('reads a letter whose bytes are in two chunks', async () => {
    const bytes = Buffer.from(formatAddressCsv([{}, { adressenavn: 'Ávjugeaidnu' }]));
    const index = bytes.indexOf('Á') + 1;
    expect((await parseChunks(bytes.subarray(0, index), bytes.subarray(index)))[1]?.streetName).toBe('Ávjugeaidnu');
  });

  it.each([
    [25832, 9],
    [25833, 15],
    [25835, 27],
  ])('converts EPSG %i, whose central meridian is %i° east', async (epsgCode, lng) => {
    const text = formatAddressCsv([{ 'EPSG-kode': epsgCode, Nord: 6651411.19, Øst: 500_000 }]);
    expect(await parseChunks(text)).toMatchObject([{ lat: 60, lng }]);
  });

  it('names a cadastral address by its text', async () => {
    const text = formatAddressCsv([{ adressenavn: '', nummer: '', adresseTekst: 'Nordgård, 12/345' }]);
    expect(await parseChunks(text)).toMatchObject([{ streetName: 'Nordgård, 12/345', houseNumber: null }]);
  });

  it.each([
    ['MO I RANA', 'Mo i Rana'],
    ['ØVRE ÅRDAL', 'Øvre Årdal'],
    ['SØR-FRON', 'Sør-Fron'],
  ])('writes the postal town %s as %s', async (poststed, postalTown) => {
    expect(await parseChunks(formatAddressCsv([{ poststed }]))).toMatchObject([{ postalTown }]);
  });

  it('skips a row without coordinates', async () => {
    expect(await parseChunks(formatAddressCsv([{ Nord: '', Øst: '' }, {}]))).toEqual([ADDRESS]);
  });

  it.each([
    ['a cut row', CSV.slice(0, -10), 'Row 2 is invalid: it has 38 columns and the header has 46'],
    ['another format', '<html>Not found</html>', 'the header lacks kommunenummer'],
    ['Latin-1', Buffer.from(CSV.slice(1), 'latin1'), 'as CSV in UTF-8'],
    ['an unknown projection', formatAddressCsv([{ 'EPSG-kode': 3857 }]), 'EPSG code "3857" is not one of 4258'],
    ['swapped axes', formatAddressCsv([{ Nord: 10.748, Øst: 59.913 }]), 'outside Norway'],
    ['a house number with text', formatAddressCsv([{ nummer: '1B' }]), 'nummer "1B" is not a valid number'],
    ['an unclosed quote', 'a;"'.padEnd(1_100_000, 'x'), 'A row exceeds 1000000 characters'],
  ])('rejects %s and names the cause', async (_, input, expectedMessage) => {
    expect(await parseChunks(input).catch(describeError)).toContain(expectedMessage);
  });
});
