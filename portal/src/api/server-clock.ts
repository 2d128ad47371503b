import { toInstant, toOsloDate, toOsloMonth } from '@veilogg/domain/format';
import type { CalendarDate, CalendarMonth, Instant } from '@veilogg/domain/records';
import { computeClockOffsetMs } from '@veilogg/domain/sync';

let clockOffsetMs = 0;

export function setServerTime(serverTime: Instant): void {
  clockOffsetMs = computeClockOffsetMs(serverTime, Date.now());
}

/** Returns this computer's time, corrected by its last known offset from the server's. */
export function getNow(): Instant {
  return toInstant(Date.now() + clockOffsetMs);
}

export function getToday(): CalendarDate {
  return toOsloDate(getNow());
}

export function getCurrentMonth(): CalendarMonth {
  return toOsloMonth(getNow());
}
