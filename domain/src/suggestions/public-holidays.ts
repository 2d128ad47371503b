import { addDays, getWeekdayIndex } from '../format';
import type { CalendarDate } from '../records';

const FIXED_HOLIDAYS = ['01-01', '05-01', '05-17', '12-25', '12-26'];
/** In days from Easter Sunday: Maundy Thursday, Good Friday, the two Easter days, Ascension and the two Whitsun days. */
const EASTER_OFFSETS = [-3, -2, 0, 1, 39, 49, 50];

/** Returns the first Sunday after the paschal full moon, by Gauss's formula for the years 1900 to 2199. */
function getEasterSunday(year: number): CalendarDate {
  const moonOffsetDays = (19 * (year % 19) + 24) % 30;
  const fullMoon = addDays(`${year}-03-21`, moonOffsetDays >= 28 ? moonOffsetDays - 1 : moonOffsetDays);
  return addDays(fullMoon, 7 - getWeekdayIndex(fullMoon));
}

/** True on Norway's public holidays. Christmas Eve and New Year's Eve are not among them. */
export function isPublicHoliday(date: CalendarDate): boolean {
  const easterSunday = getEasterSunday(Number(date.slice(0, 4)));
  return (
    FIXED_HOLIDAYS.includes(date.slice(5)) || EASTER_OFFSETS.some((offset) => addDays(easterSunday, offset) === date)
  );
}
