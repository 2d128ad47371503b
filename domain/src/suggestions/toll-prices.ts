import { getWeekdayIndex, toOsloDateTime } from '../format';
import type { Instant, TollPoint } from '../records';
import { isPublicHoliday } from './public-holidays';

const WEEKEND_INDEXES = [0, 6];

/** Rush hours apply from Monday to Friday, except on public holidays, and include their last minute. */
export function isRushHour({ rushHours }: TollPoint, passedAt: Instant): boolean {
  if (!rushHours) return false;
  const { date, time } = toOsloDateTime(passedAt);
  const isWorkingDay = !WEEKEND_INDEXES.includes(getWeekdayIndex(date)) && !isPublicHoliday(date);
  return isWorkingDay && rushHours.some(({ from, to }) => from <= time && time <= to);
}

export function getListPriceNok(tollPoint: TollPoint, passedAt: Instant): number | null {
  const rushPriceNok = isRushHour(tollPoint, passedAt) ? tollPoint.rushPriceNok : null;
  return rushPriceNok ?? tollPoint.priceNok ?? null;
}
