import type { CalendarDate, CalendarMonth, ClockTime, Instant, Period, Trip } from '../records';
import { addDays } from './calendar';
import { DAY_MS, HOUR_MS } from './time-units';

const osloFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Oslo',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

export interface OsloDateTime {
  date: CalendarDate;
  time: ClockTime;
}

export function toInstant(timestampMs: number): Instant {
  return new Date(timestampMs).toISOString();
}

export function toOsloDateTime(instant: Instant): OsloDateTime {
  const parts = osloFormat.formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map((part) => [part.type, part.value]));
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function toOsloDate(instant: Instant): CalendarDate {
  return toOsloDateTime(instant).date;
}

export function toOsloTime(instant: Instant): ClockTime {
  return toOsloDateTime(instant).time;
}

export function toOsloMonth(instant: Instant): CalendarMonth {
  return toOsloDate(instant).slice(0, 7);
}

/**
 * A time in the hour that repeats in October resolves to the side of the clock change that `nearInstant` is on,
 * else to its first occurrence.
 * A time in the hour that is skipped in March moves one hour forward.
 */
export function fromOsloDateTime({ date, time }: OsloDateTime, nearInstant?: Instant): Instant {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const summerInstant = toInstant(wallClockMs - 2 * HOUR_MS);
  const winterInstant = toInstant(wallClockMs - HOUR_MS);
  if (toOsloTime(summerInstant) !== time) return winterInstant;
  if (toOsloTime(winterInstant) !== time || nearInstant === undefined) return summerInstant;
  const clockChangeInstant = `${date}T01:00:00.000Z`;
  return nearInstant >= clockChangeInstant ? winterInstant : summerInstant;
}

/**
 * Returns the time of a visit or toll passage on the date to which the driver has moved `trip`. The stored
 * `recordedAt` does not move with the trip, because it locates the event on the track.
 */
export function alignToTripDate(recordedAt: Instant, trip: Pick<Trip, 'startedAt' | 'endedAt'>): Instant {
  const recordedMs = Date.parse(recordedAt);
  const nearestTripMs = Math.min(Math.max(recordedMs, Date.parse(trip.startedAt)), Date.parse(trip.endedAt));
  const dayCount = Math.round((nearestTripMs - recordedMs) / DAY_MS);
  if (dayCount === 0) return recordedAt;
  const { date, time } = toOsloDateTime(recordedAt);
  return fromOsloDateTime({ date: addDays(date, dayCount), time });
}

/** A trip belongs to `period` when `start <= startedAt < end`. */
export function getPeriodBounds(period: Period): { start: Instant; end: Instant } {
  return {
    start: fromOsloDateTime({ date: period.from, time: '00:00' }),
    end: fromOsloDateTime({ date: addDays(period.to, 1), time: '00:00' }),
  };
}
