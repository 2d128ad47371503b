import type { Instant, Rate, RecordKey } from '../records';
import { checkEach, checkText, LIMITS } from '../validation';
import { applyDeletion, resolveOrphans } from './apply-deletion';
import { applyUpsert } from './apply-upsert';
import { sortMutations } from './mutations';
import type { FillAddressesMutation, Mutation, PushResult, RecordVersion } from './protocol';
import type { MutationOutcome, PushContext } from './push-context';
import { getRecordKey, selectRecords } from './record-version';
import { listRepricedTrips } from './reprice-trips';
import { fillTripAddresses } from './trip-addresses';
import { WorkingSet } from './working-set';

export interface AccountState {
  userId: string;
  /** The account's stored versions. Those that the mutations can neither refer to nor affect may be omitted. */
  versions: RecordVersion[];
  rates: Rate[];
  /** The ids of the mutations that earlier pushes stored. */
  storedMutationIds: ReadonlySet<string>;
}

export interface PushOutcome {
  /** One per mutation, in the order of `sortMutations`. */
  results: PushResult[];
  /** The versions to write. */
  changes: RecordVersion[];
}

function applyAddresses({ id, addresses }: FillAddressesMutation, { records }: PushContext): MutationOutcome {
  const trip = records.findRecord('trip', id);
  if (!trip) return { status: 'rejected', code: 'unknown_reference', fields: ['id'] };
  if (checkEach(addresses, ({ address }) => checkText(address, LIMITS.maxAddressLength))) {
    return { status: 'rejected', code: 'invalid_record', fields: ['addresses'] };
  }
  records.writeVersion({ kind: 'trip', record: fillTripAddresses(trip, addresses) });
  return { status: 'stored' };
}

function isSentReport({ kind, id }: RecordKey, records: WorkingSet): boolean {
  return kind === 'report' && records.findRecord(kind, id)?.status === 'sent';
}

function applyMutation(mutation: Mutation, context: PushContext): MutationOutcome {
  const key = getRecordKey(mutation);
  if (context.records.isDeleted(key)) return { status: mutation.operation === 'delete' ? 'stored' : 'superseded' };
  if (isSentReport(key, context.records)) return { status: 'superseded' };

  switch (mutation.operation) {
    case 'upsert':
      return applyUpsert(mutation, context);
    case 'delete':
      return applyDeletion(mutation, context);
    case 'fillAddresses':
      return applyAddresses(mutation, context);
  }
}

function createPushContext(
  mutations: Mutation[],
  { userId, versions, rates }: AccountState,
  now: Instant,
): PushContext {
  const upserts = mutations.filter((mutation) => mutation.operation === 'upsert');
  return {
    userId,
    now,
    records: new WorkingSet(versions),
    rateTables: { rates, agreedRates: selectRecords(versions, 'agreedRate') },
    pushedTrips: new Map(selectRecords(upserts, 'trip').map((trip) => [trip.id, trip])),
  };
}

function repriceTrips({ records, rateTables }: PushContext): void {
  for (const record of listRepricedTrips(records.listRecords('trip'), rateTables)) {
    records.writeVersion({ kind: 'trip', record });
  }
}

function createResult(mutation: Mutation, outcome: MutationOutcome, records: WorkingSet): PushResult {
  const { mutationId } = mutation;
  if (outcome.status === 'rejected') return { mutationId, ...outcome };
  const current = records.findVersion(getRecordKey(mutation));
  // No version exists if the client reused the id of a mutation of another record.
  if (!current) return { mutationId, status: 'rejected', code: 'invalid_record', fields: ['mutationId'] };
  return { mutationId, status: outcome.status, current };
}

/** Decides what a push stores and answers. */
export function applyMutations(mutations: Mutation[], account: AccountState, now: Instant): PushOutcome {
  const context = createPushContext(mutations, account, now);
  const { records, rateTables } = context;

  const outcomes: [Mutation, MutationOutcome][] = [];
  for (const mutation of sortMutations(mutations)) {
    const isRetry = account.storedMutationIds.has(mutation.mutationId);
    outcomes.push([mutation, isRetry ? { status: 'stored' } : applyMutation(mutation, context)]);
    if (mutation.kind === 'agreedRate') rateTables.agreedRates = records.listRecords('agreedRate');
  }
  resolveOrphans(context);
  if (mutations.some((mutation) => mutation.kind === 'agreedRate')) repriceTrips(context);

  return {
    results: outcomes.map(([mutation, outcome]) => createResult(mutation, outcome, records)),
    changes: records.listChanges(),
  };
}
