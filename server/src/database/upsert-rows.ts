import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from './connection';

/**
 * Inserts or replaces whole rows. They travel as one JSON parameter, because `values` binds a parameter per cell and
 * PostgreSQL allows 65,535 per statement.
 */
export async function upsertRows(
  executor: Executor,
  table: PgTable,
  keyColumns: PgColumn[],
  rows: object[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const definitions = columns.map(([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`);
  const assignments = columns
    .filter(([, column]) => !keyColumns.includes(column))
    .map(([field]) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]);
  await executor
    .insert(table)
    .select(sql`select * from json_to_recordset(${JSON.stringify(rows)}) as source(${sql.join(definitions, sql`, `)})`)
    .onConflictDoUpdate({ target: keyColumns, set: Object.fromEntries(assignments) });
}
