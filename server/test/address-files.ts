// Sample rows in the layout of Kartverket's "Matrikkelen - Adresse".

const COLUMN_NAMES = `lokalid kommunenummer kommunenavn adressetype adressetilleggsnavn adressetilleggsnavnKilde
  adressekode adressenavn nummer bokstav gardsnummer bruksnummer festenummer undernummer adresseTekst
  adresseTekstUtenAdressetilleggsnavn EPSG-kode Nord Øst postnummer poststed grunnkretsnummer grunnkretsnavn soknenummer
  soknenavn organisasjonsnummer tettstednummer tettstednavn valgkretsnummer valgkretsnavn oppdateringsdato
  datauttaksdato adresseId uuidAdresse atkomstId uuidAtkomst atkomstNord atkomstØst sommeratkomstId uuidSommeratkomst
  sommeratkomstNord sommeratkomstØst vinteratkomstId uuidVinteratkomst vinteratkomstNord vinteratkomstØst`.split(/\s+/);

export type AddressCells = Record<string, string | number>;

const DEFAULT_CELLS: AddressCells = {
  kommunenummer: '0301',
  kommunenavn: 'OSLO',
  adressetype: 'vegadresse',
  adressenavn: 'Storgata',
  nummer: 1,
  'EPSG-kode': 4258,
  Nord: 59.913,
  Øst: 10.748,
  postnummer: '0155',
  poststed: 'OSLO',
};

export const ADDRESS_CSV_HEADER = `\ufeff${COLUMN_NAMES.join(';')}\r\n`;

/** Without overrides, the row is Storgata 1, 0155 Oslo. */
export function formatAddressRow(overrides: AddressCells): string {
  return `${COLUMN_NAMES.map((name) => overrides[name] ?? DEFAULT_CELLS[name] ?? '').join(';')}\r\n`;
}

export function formatAddressCsv(rows: AddressCells[]): string {
  return ADDRESS_CSV_HEADER + rows.map(formatAddressRow).join('');
}
