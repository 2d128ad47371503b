import { RECORD_KINDS, type RecordKey, type RecordKind, tagRecords } from '@veilogg/domain/records';
import { getRecordKey, listReferences, type Mutation, type RecordVersion, selectRecords } from '@veilogg/domain/sync';
import { arrayOverlaps, isNull } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { listRecords, listRecordsByIds, listTombstones, listTripChildren, matchIds } from '../records/record.queries';
import { tombstones } from '../records/tombstone.tables';
import { trips } from '../records/trip-record.tables';

/** An expense or suggestion leads to its trip, and a trip to its report, so those two kinds are read last. */
const READ_ORDER: RecordKind[] = [
  ...RECORD_KINDS.filter((kind) => kind !== 'trip' && kind !== 'report'),
  'trip',
  'report',
];

function createKeys(kind: RecordKind, ids: (string | null)[]): RecordKey[] {
  return ids.filter((id) => id !== null).map((id) => ({ kind, id }));
}

function listNamedKeys(mutation: Mutation): RecordKey[] {
  const keys = [getRecordKey(mutation)];
  if (mutation.operation !== 'upsert') return keys;
  keys.push(...listReferences(mutation));
  if (mutation.kind !== 'trip') return keys;
  const { splitFromTripId, mergedTripIds, reportId } = mutation.record;
  return [...keys, ...createKeys('trip', [splitFromTripId, ...mergedTripIds]), ...createKeys('report', [reportId])];
}

/** Lists the ids of `kind` that the versions that are already loaded belong to. */
function listParentIds(kind: RecordKind, versions: RecordVersion[]): string[] {
  if (kind === 'report') return selectRecords(versions, 'trip').flatMap((trip) => trip.reportId ?? []);
  if (kind !== 'trip') return [];
  return [...selectRecords(versions, 'expense'), ...selectRecords(versions, 'suggestion')].map((child) => child.tripId);
}

/** Loads the children of the deleted trips among `deletedKeys`, and the merged trips that replace those trips. */
async function loadDeletedTripRelatives(
  executor: Executor,
  userId: string,
  deletedKeys: RecordKey[],
): Promise<RecordVersion[]> {
  const tripIds = deletedKeys.filter((key) => key.kind === 'trip').map((key) => key.id);
  if (tripIds.length === 0) return [];
  const where = arrayOverlaps(trips.mergedTripIds, tripIds);
  return [
    ...tagRecords('trip', await listRecords(executor, userId, 'trip', { where })),
    ...tagRecords('expense', await listTripChildren(executor, userId, 'expense', tripIds)),
    ...tagRecords('suggestion', await listTripChildren(executor, userId, 'suggestion', tripIds)),
  ];
}

/** Loads the agreed rates, and the trips that a change of them can reprice. */
async function loadPricingVersions(
  executor: Executor,
  userId: string,
  mutations: Mutation[],
): Promise<RecordVersion[]> {
  const hasRateChange = mutations.some((mutation) => mutation.kind === 'agreedRate');
  const unclaimedTrips = hasRateChange
    ? await listRecords(executor, userId, 'trip', { where: isNull(trips.reportId) })
    : [];
  return [
    ...tagRecords('agreedRate', await listRecords(executor, userId, 'agreedRate')),
    ...tagRecords('trip', unclaimedTrips),
  ];
}

/** Loads every version that `mutations` can refer to or affect, with a number of queries that does not depend on their count. */
export async function loadVersions(
  executor: Executor,
  userId: string,
  mutations: Mutation[],
): Promise<RecordVersion[]> {
  const namedKeys = mutations.flatMap(listNamedKeys);
  const allNamedIds = [...new Set(namedKeys.map((key) => key.id))];
  const namedTombstones = await listTombstones(executor, userId, matchIds(tombstones.id, allNamedIds));
  const deletions = mutations.filter((mutation) => mutation.operation === 'delete');
  let versions = [
    ...namedTombstones,
    ...(await loadDeletedTripRelatives(executor, userId, [...namedTombstones, ...deletions])),
    ...(await loadPricingVersions(executor, userId, mutations)),
  ];
  for (const kind of READ_ORDER) {
    const namedIds = namedKeys.filter((key) => key.kind === kind).map((key) => key.id);
    const ids = [...new Set([...namedIds, ...listParentIds(kind, versions)])];
    versions = versions.concat(tagRecords(kind, await listRecordsByIds(executor, userId, kind, ids)));
  }
  return versions;
}
