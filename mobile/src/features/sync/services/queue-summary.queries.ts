import type { TaggedRecord } from '@veilogg/domain/records';
import { countDistinct, isNotNull, isNull } from 'drizzle-orm';
import type { Database } from '../../../database/database';
import { formatVersionKey } from '../../../database/server-versions';
import { type QueueEntry, syncQueue } from '../../../database/sync.tables';
import { listVersions } from '../../../database/version.queries';

export interface FailedRecord extends Pick<QueueEntry, 'recordKey' | 'kind' | 'type' | 'errorCode'> {
  /** Undefined if the failed change is a deletion. */
  version: TaggedRecord | undefined;
  /** True for an edit of a record that the server has an earlier version of. */
  isRevertible: boolean;
}

export interface QueueSummary {
  /** The number of records with a change that waits to be sent. */
  pendingCount: number;
  failedRecords: FailedRecord[];
}

/** Lists each record once, with its oldest failure. */
async function listFailedRecords(database: Database): Promise<FailedRecord[]> {
  const entries = await database.select().from(syncQueue).where(isNotNull(syncQueue.errorCode));
  const keys = entries.map(({ kind, recordId }) => ({ kind, id: recordId }));
  const versions = await listVersions(database, keys);
  const versionsByKey = new Map(versions.map((version) => [formatVersionKey(version), version]));

  const recordsByKey = new Map<string, FailedRecord>();
  for (const { recordKey, kind, type, errorCode, serverVersion } of entries) {
    if (recordsByKey.has(recordKey)) continue;
    const isRevertible = type === 'edit' && serverVersion !== null;
    recordsByKey.set(recordKey, {
      recordKey,
      kind,
      type,
      errorCode,
      isRevertible,
      version: versionsByKey.get(recordKey),
    });
  }
  return [...recordsByKey.values()];
}

export async function getQueueSummary(database: Database): Promise<QueueSummary> {
  const [row] = await database
    .select({ pendingCount: countDistinct(syncQueue.recordKey) })
    .from(syncQueue)
    .where(isNull(syncQueue.errorCode));
  return { pendingCount: row?.pendingCount ?? 0, failedRecords: await listFailedRecords(database) };
}

/** Returns the id of the trip that the record is or belongs to. */
function findTripId(version: TaggedRecord | undefined): string | null {
  if (version?.kind === 'trip') return version.record.id;
  return version && 'tripId' in version.record ? version.record.tripId : null;
}

export async function listFailedTripIds(database: Database): Promise<string[]> {
  return (await listFailedRecords(database)).flatMap(({ version }) => findTripId(version) ?? []);
}
