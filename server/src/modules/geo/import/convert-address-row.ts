import { capitaliseFirstLetter, normaliseLine } from '@veilogg/domain/format';
import type { Position } from '@veilogg/domain/records';
import type { Address } from '../address';
import { convertToDegrees, isInNorway } from '../coordinates';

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

type ColumnName = (typeof COLUMN_NAMES)[number];
export type AddressRow = Record<ColumnName, string>;

const LOWER_CASE_WORDS = ['i', 'på', 'og', 'ved'];

/** Returns "Mo i Rana" for "MO I RANA". */
function toTitleCase(text: string): string {
  return text
    .toLowerCase()
    .replace(/\p{L}+/gu, (word) => (LOWER_CASE_WORDS.includes(word) ? word : capitaliseFirstLetter(word)));
}

/** A data frame library saves the whole numbers of a column that has blanks as "3.0". */
export function normaliseCell(cell: string): string {
  return cell.trim().replace(/^(\d+)\.0$/, '$1');
}

function getValidCell(row: AddressRow, columnName: ColumnName, pattern: RegExp): string {
  if (!pattern.test(row[columnName])) throw new Error(`${columnName} "${row[columnName]}" is not a valid number`);
  return row[columnName];
}

/** A spreadsheet saves a decimal comma. */
function parseCoordinate(row: AddressRow, columnName: 'Nord' | 'Øst'): number {
  return Number(getValidCell(row, columnName, /^-?\d+(?:[.,]\d+)?$/).replace(',', '.'));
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
