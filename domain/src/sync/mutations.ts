import { type ChangeSet, RECORD_KINDS } from '../records';
import type { Mutation } from './protocol';

type MutationType = Pick<Mutation, 'kind' | 'operation'>;

/** A trip is deleted last, because a merge first moves its expenses and suggestions to another trip. */
function getSortIndex({ kind, operation }: MutationType): number {
  const isTripDeletion = kind === 'trip' && operation === 'delete';
  return isTripDeletion ? RECORD_KINDS.length : RECORD_KINDS.indexOf(kind);
}

/** Sorts stably into dependency order. A client sorts its whole queue before it divides the queue into pushes. */
export function sortMutations<Item extends MutationType>(mutations: Item[]): Item[] {
  return [...mutations].sort((a, b) => getSortIndex(a) - getSortIndex(b));
}

/** The records of `changeSet` must already be stamped. Its tracks are uploaded separately. */
export function createMutations({ upserts = [], deletions = [] }: ChangeSet, createId: () => string): Mutation[] {
  return [
    ...upserts.map((upsert): Mutation => ({ mutationId: createId(), operation: 'upsert', ...upsert })),
    ...deletions.map(({ kind, id }): Mutation => ({ mutationId: createId(), operation: 'delete', kind, id })),
  ];
}
