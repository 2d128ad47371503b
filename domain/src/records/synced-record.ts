/** An ISO 8601 UTC timestamp as `Date.toISOString()` writes it, so that string order is time order. */
export type Instant = string;

/** A `YYYY-MM-DD` date in Europe/Oslo. */
export type CalendarDate = string;

/** A `YYYY-MM` month in Europe/Oslo. */
export type CalendarMonth = string;

/** An `HH:mm` time of day in Europe/Oslo. */
export type ClockTime = string;

/** Both ends are inclusive. */
export interface Period {
  from: CalendarDate;
  to: CalendarDate;
}

export interface Position {
  lat: number;
  lng: number;
}

export const LANGUAGES = ['nb', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The owner is not a field: the server takes it from the token, and the phone has one database per account. */
export interface SyncedRecord {
  /** A UUID chosen by the client. */
  id: string;
  /** Set by the store that saves the record, never by a rule. */
  updatedAt: Instant;
}

/** The `updatedAt` of a record that no store has saved yet. */
export const UNSAVED: Instant = '1970-01-01T00:00:00.000Z';
