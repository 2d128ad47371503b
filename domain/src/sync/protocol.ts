import type { Instant, Position, Rate, RecordKey, TaggedRecord } from '../records';

export const SYNC_LIMITS = {
  maxMutationCount: 2000,
  maxPushBytes: 16_000_000,
  pullPageSize: 500,
  maxTrackPointCount: 200_000,
  maxTrackBytes: 20_000_000,
  maxReceiptBytes: 5_000_000,
  maxPeriodDayCount: 800,
} as const;

/** What remains of a deleted record. */
export interface Tombstone extends RecordKey {
  updatedAt: Instant;
  deleted: true;
}

export type RecordVersion = TaggedRecord | Tombstone;

export interface GeocodedAddress extends Position {
  address: string;
}

/** `mutationId` is a UUID that is new for each edit and equal for each retry of it. */
export type UpsertMutation = { mutationId: string; operation: 'upsert' } & TaggedRecord;

interface DeleteMutation extends RecordKey {
  mutationId: string;
  operation: 'delete';
}

/** The result of late geocoding. It fills empty addresses and competes with no edit. */
export interface FillAddressesMutation extends RecordKey {
  mutationId: string;
  operation: 'fillAddresses';
  kind: 'trip';
  addresses: GeocodedAddress[];
}

export type Mutation = UpsertMutation | DeleteMutation | FillAddressesMutation;

export const REJECTION_CODES = ['invalid_record', 'unknown_reference'] as const;
type RejectionCode = (typeof REJECTION_CODES)[number];

export interface AcknowledgedResult {
  mutationId: string;
  status: 'stored' | 'superseded';
  /** The server's version of the record after the whole push. */
  current: RecordVersion;
}

export interface RejectedResult {
  mutationId: string;
  status: 'rejected';
  code: RejectionCode;
  /** The names of the fields that caused the rejection. */
  fields: string[];
}

export type PushResult = AcknowledgedResult | RejectedResult;

export interface PushResponse {
  results: PushResult[];
  serverTime: Instant;
}

export interface PullPage {
  /** The latest version of each record that changed. A record can arrive on an earlier page than one it refers to. */
  changes: RecordVersion[];
  /** The `since` parameter of the next pull. */
  cursor: string;
  /** The number of changes after this page. */
  remainingCount: number;
  /** The whole rate table. */
  rates: Rate[];
  serverTime: Instant;
}
