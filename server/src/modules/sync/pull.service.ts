import { MINUTE_MS, toInstant } from '@veilogg/domain/format';
import { RECORD_KINDS, tagRecords } from '@veilogg/domain/records';
import { type PullPage, type RecordVersion, SYNC_LIMITS } from '@veilogg/domain/sync';
import { between, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { type Executor, runSnapshotRead } from '../../database/connection';
import { ProblemError } from '../../http/problem';
import { consumeRateLimit, type RateLimit } from '../../rate-limits/rate-limit';
import { type User, users } from '../auth/auth.tables';
import { createAccountDeletedProblem } from '../auth/deleted-accounts';
import { listRates } from '../rates/rate.queries';
import { RECORD_TABLES } from '../records/record-tables';
import { listRecords, listTombstones } from '../records/record.queries';
import { tombstones } from '../records/tombstone.tables';

type ChangePage = Pick<PullPage, 'changes' | 'remainingCount'> & { lastNumber: number };
type SyncPosition = Pick<User, 'syncEpoch' | 'changeCounter'>;

/** PostgreSQL's bigint arrives as a string. `totalCount` counts the changes of this page and all later ones. */
type PageEntry = { source: string; changeNumber: string; totalCount: string };

/** A pull with nothing new is not counted, because counting would cost more than answering. */
export const PULL_LIMIT: RateLimit = { name: 'pulls_per_account', maxCount: 3000, windowMs: 15 * MINUTE_MS };

const CHANGE_SOURCES = Object.entries({ ...RECORD_TABLES, tombstone: tombstones });

async function getSyncPosition(executor: Executor, userId: string): Promise<SyncPosition> {
  const [position] = await executor
    .select({ syncEpoch: users.syncEpoch, changeCounter: users.changeCounter })
    .from(users)
    .where(eq(users.id, userId));
  if (!position) throw createAccountDeletedProblem();
  return position;
}

/** Returns the change number of `cursor`, which is `EPOCH_NUMBER`. */
function parseCursor(cursor: string, { syncEpoch, changeCounter }: SyncPosition): number {
  const [epoch, changeNumber] = cursor.split('_');
  if (epoch !== syncEpoch || Number(changeNumber) > changeCounter) {
    throw new ProblemError(410, 'cursor_expired', 'The cursor in since was issued before a backup was restored.');
  }
  return Number(changeNumber);
}

/** Finds the first changes after `since` across all tables, from their indexes. */
async function listPageEntries(executor: Executor, userId: string, since: number): Promise<PageEntry[]> {
  const selections = CHANGE_SOURCES.map(
    ([source, table]) =>
      sql`select ${source}::text as source, change_number from ${table} where user_id = ${userId} and change_number > ${since}`,
  );
  const { rows } = await executor.execute<PageEntry>(sql`
    select source, change_number as "changeNumber", count(*) over () as "totalCount"
    from (${sql.join(selections, sql` union all `)}) as changes
    order by change_number
    limit ${SYNC_LIMITS.pullPageSize}`);
  return rows;
}

async function readChangePage(snapshot: Executor, userId: string, since: number): Promise<ChangePage> {
  const entries = await listPageEntries(snapshot, userId, since);
  const { changeNumber = since, totalCount = 0 } = entries.at(-1) ?? {};
  const lastNumber = Number(changeNumber);
  const sources = new Set(entries.map((entry) => entry.source));

  const changes: RecordVersion[] = [];
  for (const kind of RECORD_KINDS.filter((candidate) => sources.has(candidate))) {
    const where = between(RECORD_TABLES[kind].changeNumber, since + 1, lastNumber);
    changes.push(...tagRecords(kind, await listRecords(snapshot, userId, kind, { where })));
  }
  if (sources.has('tombstone')) {
    changes.push(...(await listTombstones(snapshot, userId, between(tombstones.changeNumber, since + 1, lastNumber))));
  }
  return { changes, lastNumber, remainingCount: Number(totalCount) - entries.length };
}

export async function pullChanges(context: AppContext, userId: string, cursor: string | undefined): Promise<PullPage> {
  const { database } = context;
  const [position, rates] = await Promise.all([getSyncPosition(database, userId), listRates(database)]);
  const since = cursor ? parseCursor(cursor, position) : 0;
  let page: ChangePage = { changes: [], lastNumber: since, remainingCount: 0 };
  if (since < position.changeCounter) {
    await consumeRateLimit(context, PULL_LIMIT, userId);
    page = await runSnapshotRead(database, (snapshot) => readChangePage(snapshot, userId, since));
  }
  const { changes, lastNumber, remainingCount } = page;
  const serverTime = toInstant(Date.now());
  return { changes, cursor: `${position.syncEpoch}_${lastNumber}`, remainingCount, rates, serverTime };
}
