import type { Address } from '../address';
import { type AddressRow, COLUMN_NAMES, convertAddressRow, normaliseCell } from './convert-address-row';
import { parseCsv } from './parse-csv';

type ReadRow = (cells: string[]) => AddressRow;

function createRowReader(header: string[]): ReadRow {
  const headerNames = header.map((name) => name.trim().toLowerCase());
  const columns = COLUMN_NAMES.map((name) => ({ name, index: headerNames.indexOf(name.toLowerCase()) }));
  const missingNames = columns.filter(({ index }) => index < 0).map(({ name }) => name);
  if (missingNames.length > 0) {
    throw new Error(
      `the header lacks ${missingNames.join(', ')}; expected Kartverket's "Matrikkelen - Adresse" as CSV in UTF-8`,
    );
  }

  return (cells) => {
    if (cells.length !== header.length) {
      throw new Error(`it has ${cells.length} columns and the header has ${header.length}; the file may be truncated`);
    }
    return Object.fromEntries(
      columns.map(({ name, index }) => [name, normaliseCell(cells[index] ?? '')]),
    ) as AddressRow;
  };
}

/** Yields the addresses of Kartverket's CSV in batches. A row without coordinates is skipped; any other fault throws. */
export async function* parseAddressCsv(bytes: AsyncIterable<Buffer>): AsyncIterable<Address[]> {
  let readRow: ReadRow | undefined;
  let rowNumber = 0;

  function convertCells(cells: string[]): Address[] {
    rowNumber++;
    try {
      if (!readRow) {
        readRow = createRowReader(cells);
        return [];
      }
      const row = readRow(cells);
      return row.Nord === '' && row.Øst === '' ? [] : [convertAddressRow(row)];
    } catch (cause) {
      throw new Error(`Row ${rowNumber} is invalid`, { cause });
    }
  }

  for await (const rows of parseCsv(bytes)) yield rows.flatMap(convertCells);
}
