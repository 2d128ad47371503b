import { type Column, type SQL, sql } from 'drizzle-orm';

// SQLite accepts at most 32,766 parameters in a statement.
const MAX_ROWS_PER_INSERT = 500;

/** As `inArray`, with one parameter for any number of values. */
export function isInList(column: Column, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Divides `rows` into batches that each fit one insert statement. No batch is empty. */
export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / MAX_ROWS_PER_INSERT) }, (_, batchIndex) =>
    rows.slice(batchIndex * MAX_ROWS_PER_INSERT, (batchIndex + 1) * MAX_ROWS_PER_INSERT),
  );
}
