import type { AgreedRate, Favourite, Profile, Recipient, Vehicle } from './account-records';
import type { Report } from './report-records';
import type { Expense, Suggestion, TrackPoint, Trip } from './trip-records';

export interface RecordsByKind {
  profile: Profile;
  vehicle: Vehicle;
  recipient: Recipient;
  favourite: Favourite;
  agreedRate: AgreedRate;
  trip: Trip;
  suggestion: Suggestion;
  expense: Expense;
  report: Report;
}

export type RecordKind = keyof RecordsByKind;

/** In dependency order: a kind comes after the kinds that its client-written fields refer to. */
export const RECORD_KINDS = [
  'profile',
  'vehicle',
  'recipient',
  'favourite',
  'agreedRate',
  'trip',
  'suggestion',
  'expense',
  'report',
] as const satisfies RecordKind[];

export type TaggedRecord = { [Kind in RecordKind]: { kind: Kind; record: RecordsByKind[Kind] } }[RecordKind];

export interface RecordKey {
  kind: RecordKind;
  id: string;
}

export interface TripTrack {
  tripId: string;
  trackVersion: string;
  points: TrackPoint[];
}

/** The writes of one user action. The phone commits them in one transaction; the portal pushes them in one request. */
export interface ChangeSet {
  upserts?: TaggedRecord[];
  deletions?: RecordKey[];
  tracks?: TripTrack[];
}

/** A trip with the records that belong to it. */
export interface TripAggregate {
  trip: Trip;
  expenses: Expense[];
  suggestions: Suggestion[];
}

export function tagRecords<Kind extends RecordKind>(kind: Kind, records: RecordsByKind[Kind][]): TaggedRecord[] {
  return records.map((record) => ({ kind, record }) as TaggedRecord);
}
