import { toInstant } from '@veilogg/domain/format';
import { RECORD_KINDS, tagRecords } from '@veilogg/domain/records';
import { type PullPage, type RecordVersion, SYNC_LIMITS } from '@veilogg/domain/sync';
import { between, eq, sql } from 'drizzle-orm';
import { type Database, type Executor, runSnapshotRead } from '../../database/connection';
import { users } from '../auth/auth.tables';
import { listRates } from '../rates/rate.queries';
import { RECORD_TABLES } from '../records/record-tables';
import { listRecords, listTombstones } from '../records/record.queries';
import { tombstones } from '../records/tombstone.tables';

type ChangePage = Pick<PullPage, 'changes' | 'cursor' | 'remainingCount'>;

/** PostgreSQL's bigint arrives as a string. `totalCount` counts the changes of this page and all later ones. */
type PageEntry = { source: string; changeNumber: string; totalCount: string };

const CHANGE_SOURCES = Object.entries({ ...RECORD_TABLES, tombstone: tombstones });

async function getChangeCounter(executor: Executor, userId: string): Promise<number> {
  const [user] = await executor.select({ changeCounter: users.changeCounter }).from(users).where(eq(users.id, userId));
  return user?.changeCounter ?? 0;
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
  const { changeNumber: cursor = String(since), totalCount = 0 } = entries.at(-1) ?? {};
  const sources = new Set(entries.map((entry) => entry.source));

  const changes: RecordVersion[] = [];
  for (const kind of RECORD_KINDS.filter((candidate) => sources.has(candidate))) {
    const where = between(RECORD_TABLES[kind].changeNumber, since + 1, Number(cursor));
    changes.push(...tagRecords(kind, await listRecords(snapshot, userId, kind, { where })));
  }
  if (sources.has('tombstone')) {
    changes.push(
      ...(await listTombstones(snapshot, userId, between(tombstones.changeNumber, since + 1, Number(cursor)))),
    );
  }
  return { changes, cursor, remainingCount: Number(totalCount) - entries.length };
}

export async function pullChanges(database: Database, userId: string, since: number): Promise<PullPage> {
  const [changeCounter, rates] = await Promise.all([getChangeCounter(database, userId), listRates(database)]);
  let page: ChangePage = { changes: [], cursor: String(since), remainingCount: 0 };
  if (since !== changeCounter) {
    // A cursor beyond the counter was issued before a backup was restored, so that client starts again.
    page = await runSnapshotRead(database, (snapshot) =>
      readChangePage(snapshot, userId, since < changeCounter ? since : 0),
    );
  }
  return { ...page, rates, serverTime: toInstant(Date.now()) };
}
