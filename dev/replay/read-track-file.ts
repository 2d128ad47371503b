import type { Fix } from '@veilogg/domain/track';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

const REQUIRED_COLUMNS = ['timestamp', 'lat', 'lng'];
/** Without an offset, the time would depend on the machine's zone. */
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\d[T ].+(?:Z|[+-]\d\d:?\d\d)$/i;

type Row = Record<string, string | undefined>;

/** Returns null for an empty field. */
function parseNumber(row: Row, column: string): number | null {
  const text = row[column] ?? '';
  if (text === '') return null;
  // A spreadsheet saved with Norwegian settings has decimal commas.
  const value = Number(text.replace(',', '.'));
  if (!Number.isFinite(value)) throw new Error(`${column} "${text}" is not a number`);
  return value;
}

/** Returns null for a row without a position. */
function parseFix(row: Row): Fix | null {
  const timestamp = row.timestamp ?? '';
  const timestampMs = Date.parse(timestamp);
  if (!TIMESTAMP_PATTERN.test(timestamp) || Number.isNaN(timestampMs)) {
    throw new Error(`timestamp "${timestamp}" is not an ISO 8601 time with an offset`);
  }
  const [lat, lng] = [parseNumber(row, 'lat'), parseNumber(row, 'lng')];
  if (lat === null || lng === null) return null;
  return { lat, lng, timestampMs, accuracyM: parseNumber(row, 'accuracy_m') };
}

/** Reads a CSV file with the columns `timestamp`, `lat`, `lng` and optionally `accuracy_m`, in file order. */
export function readTrackFile(filePath: string): Fix[] {
  const { data: rows, meta } = Papa.parse<Row>(readFileSync(filePath, 'utf8'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (header) => header.trim().toLowerCase(),
    transform: (value) => value.trim(),
  });
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0) throw new Error(`the header lacks the columns ${missingColumns.join(', ')}`);

  return rows.flatMap((row, rowIndex) => {
    try {
      return parseFix(row) ?? [];
    } catch (error) {
      throw new Error(`row ${rowIndex + 1}: ${(error as Error).message}`, { cause: error });
    }
  });
}
