import type { CalendarDate, Instant, Position, SyncedRecord } from './synced-record';

/** A trip that is still recording is not a `Trip` record: it stays in the phone's recording tables until Stop. */
export const TRIP_STATES = ['draft', 'complete', 'reported'] as const;
export type TripState = (typeof TRIP_STATES)[number];

export const TRIP_TYPES = ['work', 'private'] as const;
export type TripType = (typeof TRIP_TYPES)[number];

export const SIGNAL_WARNINGS = ['weak_signal', 'missing_start', 'missing_end'] as const;
export type SignalWarning = (typeof SIGNAL_WARNINGS)[number];

/** A standstill between the two ends of a trip. */
export interface Visit extends Position {
  /** Empty until geocoded or named by the driver. */
  address: string;
  favouriteId: string | null;
  arrivedAt: Instant;
  durationMinutes: number;
}

export interface Trip extends SyncedRecord {
  vehicleId: string | null;
  state: TripState;
  type: TripType;
  startedAt: Instant;
  endedAt: Instant;
  /** Empty until geocoded or typed; shown as "Unknown place". */
  startAddress: string;
  endAddress: string;
  startLat: number | null;
  startLng: number | null;
  endLat: number | null;
  endLng: number | null;
  /** Null for a manual trip. */
  gpsDistanceKm: number | null;
  /** The part of `gpsDistanceKm` that is straight lines across gaps. */
  estimatedKm: number;
  /** The part of `gpsDistanceKm` that was spent on ferries. */
  ferryKm: number;
  /** The claimed distance: typed, overridden, or `gpsDistanceKm` minus `ferryKm`. */
  distanceKm: number;
  distanceOverrideReason: string | null;
  signalWarnings: SignalWarning[];
  trailerKm: number;
  forestRoadKm: number;
  purpose: string;
  routeNote: string;
  favouriteId: string | null;
  visits: Visit[];
  passengerCount: number;
  passengerNames: string[];
  /** The id of the `Rate` or `AgreedRate` that gave `perKmNok` and `passengerPerKmNok`. */
  rateId: string;
  perKmNok: number;
  passengerPerKmNok: number;
  /** The allowance with its supplements, without expenses. */
  amountNok: number;
  /** The report that claimed this trip. It survives edits, so that no trip is claimed twice. */
  reportId: string | null;
  /** The trip that this one was split from. */
  splitFromTripId: string | null;
  /** The two trips that a merge replaced with this one, followed by those that they had replaced. */
  mergedTripIds: string[];
  /** A new UUID for each change of the track; null for a trip without a track. */
  trackVersion: string | null;
}

/** Returns the trip that a new split part or merged trip inherits its claim and its rates from. */
export function getOriginTripId(trip: Trip): string | null {
  return trip.splitFromTripId ?? trip.mergedTripIds[0] ?? null;
}

export interface TrackPoint extends Position {
  timestampMs: number;
  accuracyM: number | null;
  /** True when the signal was lost between the previous point and this one. */
  isAfterGap: boolean;
}

export const EXPENSE_KINDS = ['parking', 'toll', 'ferry', 'other'] as const;
export type ExpenseKind = (typeof EXPENSE_KINDS)[number];

export interface Expense extends SyncedRecord {
  tripId: string;
  kind: ExpenseKind;
  /** Null is blank; 0 is free. */
  amountNok: number | null;
  date: CalendarDate;
  note: string;
  /** A relative file name, `UUID.jpg`, new for each image. */
  receiptUri: string | null;
  fromSuggestion: boolean;
  /** Copied from the accepted suggestion. */
  tollPointId: string | null;
  passedAt: Instant | null;
}

export const SUGGESTION_KINDS = ['toll', 'ferry', 'passenger'] as const;
export const SUGGESTION_STATUSES = ['open', 'accepted', 'dismissed'] as const;

export interface Suggestion extends SyncedRecord {
  tripId: string;
  kind: (typeof SUGGESTION_KINDS)[number];
  label: string;
  estimatedNok: number | null;
  status: (typeof SUGGESTION_STATUSES)[number];
  /** The station, or the quay of departure. These four fields are null for a passenger suggestion. */
  tollPointId: string | null;
  passedAt: Instant | null;
  lat: number | null;
  lng: number | null;
  /** True for a station beside a gap's straight line, or further from the track than GPS error explains. */
  isUncertain: boolean;
  /** The length of a ferry crossing; 0 for other kinds. */
  ferryKm: number;
  passengerNames: string[];
}
