import {
  addDays,
  DAY_MS,
  fromOsloDateTime,
  HOUR_MS,
  isCalendarDate,
  type OsloDateTime,
  toInstant,
  toOsloDateTime,
} from '../format';
import { type CalendarDate, type Instant, isDeepEqual, type Trip } from '../records';
import { checkDate, collectIssues, type FieldError, type ValidationIssue } from '../validation';
import type { TripFormValues } from './trip-form-values';

type TripTimes = Pick<Trip, 'startedAt' | 'endedAt'>;
type TimeValues = Pick<TripFormValues, 'startDate' | 'startTime' | 'endDate' | 'endTime'>;

function checkTime(time: string): FieldError | null {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(time) ? null : { code: 'invalid_time' };
}

export function checkTimeValues(values: TimeValues): ValidationIssue[] {
  return collectIssues({
    startDate: checkDate(values.startDate),
    startTime: checkTime(values.startTime),
    endDate: checkDate(values.endDate),
    endTime: checkTime(values.endTime),
  });
}

/** Lists the instants that `dateTime` can mean, most likely first. They differ in the hour that repeats in October. */
function listInstants(dateTime: OsloDateTime, storedInstant: Instant): Instant[] {
  if (isDeepEqual(dateTime, toOsloDateTime(storedInstant))) return [storedInstant];
  const firstOccurrence = fromOsloDateTime(dateTime);
  const lastOccurrence = fromOsloDateTime(dateTime, toInstant(Date.parse(firstOccurrence) + HOUR_MS));
  return [fromOsloDateTime(dateTime, storedInstant), firstOccurrence, lastOccurrence];
}

/** Converts valid `values` to instants. A date and time that still match `trip` keep its instant, seconds included. */
export function readTripTimes(values: TimeValues, trip: TripTimes): TripTimes {
  const starts = listInstants({ date: values.startDate, time: values.startTime }, trip.startedAt);
  const ends = listInstants({ date: values.endDate, time: values.endTime }, trip.endedAt);
  const candidates = starts.flatMap((startedAt) => ends.map((endedAt) => ({ startedAt, endedAt })));
  return candidates.find(({ startedAt, endedAt }) => startedAt < endedAt) ?? candidates[0] ?? trip;
}

/** Returns the end date that keeps the trip's length in days when its start moves to `startDate`. */
export function shiftEndDate(values: Pick<TimeValues, 'startDate' | 'endDate'>, startDate: CalendarDate): CalendarDate {
  if (![values.startDate, values.endDate, startDate].every(isCalendarDate)) return values.endDate;
  return addDays(startDate, Math.max(0, Date.parse(values.endDate) - Date.parse(values.startDate)) / DAY_MS);
}
