import type { RateTables } from '../allowance';
import type { Instant, Trip } from '../records';
import type { AcknowledgedResult, RejectedResult } from './protocol';
import type { WorkingSet } from './working-set';

export interface PushContext {
  userId: string;
  now: Instant;
  records: WorkingSet;
  rateTables: RateTables;
  /** The trips that this push upserts, by id. */
  pushedTrips: Map<string, Trip>;
}

/** A push result without the fields that are known only after the whole push. */
export type MutationOutcome = Pick<AcknowledgedResult, 'status'> | Omit<RejectedResult, 'mutationId'>;
