import { capitaliseFirstLetter, normaliseLine } from '@veilogg/domain/format';
import type { Position } from '@veilogg/domain/records';
import proj4 from 'proj4';
import type { Address } from '../address';
import { isInNorway } from '../norway-bounds';

/** The columns of Kartverket's "Matrikkelen - Adresse" that the import reads. */
export const COLUMN_NAMES = [
  'kommunenummer',
  'kommunenavn',
  'adressetilleggsnavn',
  'adressenavn',
  'nummer',
  'bokstav',
  'adresseTekst',
  'EPSG-kode',
  'Nord',
  'Øst',
  'postnummer',
  'poststed',
] as const;

export type ColumnName = (typeof COLUMN_NAMES)[number];
export type AddressRow = Record<ColumnName, string>;

/** ETRS89 in degrees, which is within a metre of the WGS 84 that phones report. */
const DEGREES_EPSG_CODE = '4258';

const UTM_CONVERTERS = new Map(
  [32, 33, 35].map((zone) => [`258${zone}`, proj4(`+proj=utm +zone=${zone} +ellps=GRS80 +units=m`, 'WGS84')]),
);

const LOWER_CASE_WORDS = ['i', 'på', 'og', 'ved'];

/** Returns "Mo i Rana" for "MO I RANA". */
function toTitleCase(text: string): string {
  return text
    .toLowerCase()
    .replace(/\p{L}+/gu, (word) => (LOWER_CASE_WORDS.includes(word) ? word : capitaliseFirstLetter(word)));
}

function getValidCell(row: AddressRow, columnName: ColumnName, pattern: RegExp): string {
  if (!pattern.test(row[columnName])) throw new Error(`${columnName} "${row[columnName]}" is not a valid number`);
  return row[columnName];
}

/** A spreadsheet saves a decimal comma. */
function parseCoordinate(row: AddressRow, columnName: 'Nord' | 'Øst'): number {
  return Number(getValidCell(row, columnName, /^-?\d+(?:[.,]\d+)?$/).replace(',', '.'));
}

function convertToDegrees(epsgCode: string, east: number, north: number): Position {
  if (epsgCode === DEGREES_EPSG_CODE) return { lat: north, lng: east };
  const converter = UTM_CONVERTERS.get(epsgCode);
  if (!converter)
    throw new Error(
      `EPSG-kode "${epsgCode}" is not one of ${[DEGREES_EPSG_CODE, ...UTM_CONVERTERS.keys()].join(', ')}`,
    );
  const { x, y } = converter.forward({ x: east, y: north });
  return { lat: Number(y.toFixed(6)), lng: Number(x.toFixed(6)) };
}

function parsePosition(row: AddressRow): Position {
  const position = convertToDegrees(row['EPSG-kode'], parseCoordinate(row, 'Øst'), parseCoordinate(row, 'Nord'));
  if (isInNorway(position)) return position;
  throw new Error(`Nord ${row.Nord} and Øst ${row.Øst} in EPSG ${row['EPSG-kode']} are outside Norway`);
}

/** A spreadsheet saves Oslo's 0301 as 301. */
function restoreLeadingZeros(code: string): string {
  return code && code.padStart(4, '0');
}

export function convertAddressRow(row: AddressRow): Address {
  const streetName = normaliseLine(row.adressenavn || row.adresseTekst);
  if (streetName === '') throw new Error('adressenavn and adresseTekst are both empty');
  const hasHouseNumber = row.adressenavn !== '' && row.nummer !== '';
  return {
    municipalityNumber: restoreLeadingZeros(getValidCell(row, 'kommunenummer', /^\d{3,4}$/)),
    streetName,
    houseNumber: hasHouseNumber ? Number(getValidCell(row, 'nummer', /^\d{1,6}$/)) : null,
    houseLetter: row.bokstav.toUpperCase(),
    postalTown: toTitleCase(normaliseLine(row.poststed || row.kommunenavn)),
    keywords: `${restoreLeadingZeros(row.postnummer)} ${row.kommunenavn} ${row.adressetilleggsnavn}`,
    ...parsePosition(row),
  };
}
