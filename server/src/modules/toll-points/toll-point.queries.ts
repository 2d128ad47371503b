import type { TollPoint } from '@veilogg/domain/records';
import { count, getTableColumns, max, sql } from 'drizzle-orm';
import { type Database, type Executor, runTransaction } from '../../database/connection';
import { assertNoShrinkage, type ImportOptions } from '../../imports/import-options';
import { tollPoints } from './toll-point.tables';

export function listTollPoints(executor: Executor): Promise<TollPoint[]> {
  const { importedAt, ...columns } = getTableColumns(tollPoints);
  return executor.select(columns).from(tollPoints).orderBy(tollPoints.id);
}

export function countTollPoints(executor: Executor): Promise<number> {
  return executor.$count(tollPoints);
}

/** Changes with each import. */
export async function getTollPointVersion(executor: Executor): Promise<string> {
  const [row] = await executor.select({ rowCount: count(), importedAt: max(tollPoints.importedAt) }).from(tollPoints);
  return row?.importedAt ? `${row.rowCount}-${Date.parse(row.importedAt)}` : 'empty';
}

/** Replaces every toll point, in one transaction. */
export function replaceTollPoints(
  database: Database,
  newTollPoints: TollPoint[],
  options: ImportOptions = {},
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await transaction.execute(sql`lock table ${tollPoints} in exclusive mode`);
    const storedTollPoints = await transaction.delete(tollPoints).returning({ kind: tollPoints.kind });
    for (const kind of tollPoints.kind.enumValues) {
      const storedCount = storedTollPoints.filter((tollPoint) => tollPoint.kind === kind).length;
      const newCount = newTollPoints.filter((tollPoint) => tollPoint.kind === kind).length;
      assertNoShrinkage(`${kind} points`, { storedCount, newCount }, options);
    }
    await transaction.insert(tollPoints).values(newTollPoints);
  });
}
