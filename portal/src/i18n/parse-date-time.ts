import { isCalendarDate } from '@veilogg/domain/format';
import type { CalendarDate, ClockTime } from '@veilogg/domain/records';

const DATE_NOTATIONS = [
  /^(?<year>\d{4})-(?<month>\d\d)-(?<day>\d\d)$/, // 2026-05-04
  /^(?<day>\d\d?)[./ -]+(?<month>\d\d?)[./ -]+(?<year>\d{4}|\d\d)$/, // 4.5.26 and 04/05/2026
  /^(?<day>\d\d)(?<month>\d\d)(?<year>\d{4}|\d\d)$/, // 040526
];

/** 8, 805, 08:05, 8.05 and kl. 8. */
const TIME_NOTATION = /^(?:kl\.? ?)?(?<hour>[01]?\d|2[0-3])(?:[:., ]?(?<minute>[0-5]\d))?$/i;

/** Reads the day before the month, as Norwegians write it. Returns null unless `text` is a date that exists. */
export function parseDate(text: string): CalendarDate | null {
  const groups = DATE_NOTATIONS.map((notation) => notation.exec(text.trim())?.groups).find(Boolean);
  const { year = '', month = '', day = '' } = groups ?? {};
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

/** Returns null unless `text` is a time on the 24-hour clock. */
export function parseTime(text: string): ClockTime | null {
  const { hour, minute = '00' } = TIME_NOTATION.exec(text.trim())?.groups ?? {};
  return hour === undefined ? null : `${hour.padStart(2, '0')}:${minute}`;
}
