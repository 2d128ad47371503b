import { getOriginTripId, type RecordKey, type TaggedRecord, tagRecords, UNSAVED } from '@veilogg/domain/records';
import {
  formatRecordKey,
  getRecordKey,
  listReferences,
  type Mutation,
  type RecordVersion,
  selectRecords,
} from '@veilogg/domain/sync';
import { isNull } from 'drizzle-orm';
import type { Database } from './database';
import { listRecords } from './record.queries';
import { expenses, suggestions, trips } from './record.tables';
import { formatVersionKey } from './server-versions';
import { isInList } from './sql-lists';
import { listVersions } from './version.queries';

/** Lists the trip that each record belongs to or originates from. */
function listParentTripKeys(versions: TaggedRecord[]): RecordKey[] {
  const tripIds = [
    ...selectRecords(versions, 'trip').flatMap((trip) => getOriginTripId(trip) ?? []),
    ...versions.flatMap(({ record }) => ('tripId' in record ? record.tripId : [])),
  ];
  return tripIds.map((id) => ({ kind: 'trip', id }));
}

function listClaimKeys(versions: TaggedRecord[]): RecordKey[] {
  return selectRecords(versions, 'trip').flatMap(({ reportId }) => (reportId ? { kind: 'report', id: reportId } : []));
}

async function listChildrenOfDeletedTrips(database: Database, mutations: Mutation[]): Promise<TaggedRecord[]> {
  const tripIds = mutations.flatMap((mutation) =>
    mutation.operation === 'delete' && mutation.kind === 'trip' ? mutation.id : [],
  );
  if (tripIds.length === 0) return [];
  return [
    ...tagRecords('expense', await listRecords(database, 'expense', isInList(expenses.tripId, tripIds))),
    ...tagRecords('suggestion', await listRecords(database, 'suggestion', isInList(suggestions.tripId, tripIds))),
  ];
}

async function listTripsToReprice(database: Database, mutations: Mutation[]): Promise<TaggedRecord[]> {
  if (!mutations.some((mutation) => mutation.kind === 'agreedRate')) return [];
  return tagRecords('trip', await listRecords(database, 'trip', isNull(trips.reportId)));
}

/** Returns the stored versions that `applyMutations` can read or change for `mutations`, by record key. */
export async function loadAffectedVersions(
  database: Database,
  mutations: Mutation[],
): Promise<Map<string, RecordVersion>> {
  const upserts = mutations.filter((mutation) => mutation.operation === 'upsert');
  const references = upserts.flatMap(listReferences);
  const targets = await listVersions(database, [...mutations.map(getRecordKey), ...references]);
  const parentTrips = await listVersions(database, listParentTripKeys([...upserts, ...targets]));
  const storedVersions = [
    ...targets,
    ...parentTrips,
    ...(await listVersions(database, listClaimKeys([...upserts, ...targets, ...parentTrips]))),
    ...(await listChildrenOfDeletedTrips(database, mutations)),
    ...(await listTripsToReprice(database, mutations)),
    ...tagRecords('agreedRate', await listRecords(database, 'agreedRate')),
  ];

  // A referenced record that is neither stored nor upserted is a deleted one.
  const versionsByKey = new Map<string, RecordVersion>(
    references.map(({ kind, id }) => [formatRecordKey({ kind, id }), { kind, id, updatedAt: UNSAVED, deleted: true }]),
  );
  for (const upsert of upserts) versionsByKey.delete(formatVersionKey(upsert));
  for (const version of storedVersions) versionsByKey.set(formatVersionKey(version), version);
  return versionsByKey;
}
