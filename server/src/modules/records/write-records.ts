import assert from 'node:assert';
import { RECORD_KINDS } from '@veilogg/domain/records';
import { isTombstone, type RecordVersion } from '@veilogg/domain/sync';
import { and, eq, sql } from 'drizzle-orm';
import { type Database, type Executor, runTransaction } from '../../database/connection';
import { upsertRows } from '../../database/upsert-rows';
import { users } from '../auth/auth.tables';
import { assertAccountNotDeleted } from '../auth/deleted-accounts';
import { RECORD_TABLES } from './record-tables';
import { matchIds } from './record.queries';
import { tombstones } from './tombstone.tables';

/** Runs `operation` in a transaction that excludes every other writer of the account, on any instance. */
export function withAccountLock<Result>(
  database: Database,
  userId: string,
  operation: (transaction: Executor) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const [user] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) await assertAccountNotDeleted(transaction, userId);
    return operation(transaction);
  });
}

/**
 * Returns the first of `changeCount` consecutive change numbers. The counter's row stays locked until commit, so
 * changes become visible in the order of their numbers and a pull can skip none.
 */
async function reserveChangeNumbers(transaction: Executor, userId: string, changeCount: number): Promise<number> {
  const [user] = await transaction
    .update(users)
    .set({ changeCounter: sql`${users.changeCounter} + ${changeCount}` })
    .where(eq(users.id, userId))
    .returning({ changeCounter: users.changeCounter });
  assert(user, 'userId names no account.');
  return user.changeCounter - changeCount + 1;
}

/** Stores `versions` as they are, at most one per record, and advances the cursor. Call it in `withAccountLock`. */
export async function writeVersions(transaction: Executor, userId: string, versions: RecordVersion[]): Promise<void> {
  if (versions.length === 0) return;
  const firstNumber = await reserveChangeNumbers(transaction, userId, versions.length);
  const changes = versions.map((version, index) => ({ version, changeNumber: firstNumber + index }));

  for (const kind of RECORD_KINDS) {
    const table = RECORD_TABLES[kind];
    const rows = changes.flatMap(({ version, changeNumber }) =>
      version.kind === kind && !isTombstone(version) ? [{ userId, changeNumber, ...version.record }] : [],
    );
    await upsertRows(transaction, table, [table.userId, table.id], rows);
  }

  // After the upserts, because deleting a trip cascades to the expenses that a merge has yet to move.
  const tombstoneRows = changes.flatMap(({ version, changeNumber }) =>
    isTombstone(version) ? [{ userId, changeNumber, ...version }] : [],
  );
  await upsertRows(transaction, tombstones, [tombstones.userId, tombstones.id, tombstones.kind], tombstoneRows);
  for (const [kind, rows] of Map.groupBy(tombstoneRows, (row) => row.kind)) {
    const table = RECORD_TABLES[kind];
    const ids = rows.map((row) => row.id);
    await transaction.delete(table).where(and(eq(table.userId, userId), matchIds(table.id, ids)));
  }
}
