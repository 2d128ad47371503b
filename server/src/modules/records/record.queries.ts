import type { RecordKind, RecordsByKind } from '@veilogg/domain/records';
import type { Tombstone } from '@veilogg/domain/sync';
import { and, type Column, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/connection';
import { ProblemError } from '../../http/problem';
import { RECORD_TABLES } from './record-tables';
import { tombstones } from './tombstone.tables';

interface ListOptions {
  where?: SQL;
  orderBy?: SQL;
  limit?: number;
}

/** Unlike `inArray`, this binds one parameter however many ids there are. */
export function matchIds(column: Column, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** Returns live records of one account, as domain records. */
export async function listRecords<Kind extends RecordKind>(
  executor: Executor,
  userId: string,
  kind: Kind,
  { where, orderBy, limit }: ListOptions = {},
): Promise<RecordsByKind[Kind][]> {
  const table = RECORD_TABLES[kind];
  const { userId: _userId, changeNumber: _changeNumber, ...recordColumns } = getTableColumns<PgTable>(table);
  const query = executor
    .select(recordColumns)
    .from<PgTable>(table)
    .where(and(eq(table.userId, userId), where))
    .$dynamic();
  if (orderBy) query.orderBy(orderBy);
  if (limit !== undefined) query.limit(limit);
  const rows: unknown[] = await query;
  return rows as RecordsByKind[Kind][];
}

export async function listRecordsByIds<Kind extends RecordKind>(
  executor: Executor,
  userId: string,
  kind: Kind,
  ids: string[],
): Promise<RecordsByKind[Kind][]> {
  return ids.length === 0 ? [] : listRecords(executor, userId, kind, { where: matchIds(RECORD_TABLES[kind].id, ids) });
}

/** Throws a 404 problem for a record that is unknown, deleted or another account's. */
export async function getRecord<Kind extends RecordKind>(
  executor: Executor,
  userId: string,
  kind: Kind,
  id: string,
): Promise<RecordsByKind[Kind]> {
  const [record] = await listRecordsByIds(executor, userId, kind, [id]);
  if (!record) throw new ProblemError(404, 'not_found', `The account has no ${kind} with id ${id}.`);
  return record;
}

export async function listTripChildren<Kind extends 'expense' | 'suggestion'>(
  executor: Executor,
  userId: string,
  kind: Kind,
  tripIds: string[],
): Promise<RecordsByKind[Kind][]> {
  if (tripIds.length === 0) return [];
  return listRecords(executor, userId, kind, { where: matchIds(RECORD_TABLES[kind].tripId, tripIds) });
}

export async function listTombstones(executor: Executor, userId: string, where: SQL): Promise<Tombstone[]> {
  const rows = await executor
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.userId, userId), where));
  return rows.map(({ kind, id, updatedAt }) => ({ kind, id, updatedAt, deleted: true }));
}
