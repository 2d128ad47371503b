import { addDays, DAY_MS, toOsloDate } from '../format';
import type { CalendarDate, Expense, Period, Trip } from '../records';

function getTripDates({ startedAt, endedAt }: Trip): Period {
  return { from: toOsloDate(startedAt), to: toOsloDate(endedAt) };
}

function includesDate({ from, to }: Period, date: CalendarDate): boolean {
  return from <= date && date <= to;
}

/**
 * Returns the expenses whose date changes when `storedTrip` is saved as `editedTrip`. A date outside `storedTrip`
 * was set by the driver, as for a prepaid ticket, and is kept.
 */
export function moveExpenseDates(expenses: Expense[], storedTrip: Trip, editedTrip: Trip): Expense[] {
  const storedDates = getTripDates(storedTrip);
  const editedDates = getTripDates(editedTrip);
  const isMoved = editedDates.from !== storedDates.from && editedDates.to !== storedDates.to;
  const dayCount = (Date.parse(editedDates.from) - Date.parse(storedDates.from)) / DAY_MS;
  return expenses
    .filter(({ date }) => includesDate(storedDates, date) && (isMoved || !includesDate(editedDates, date)))
    .map((expense) => {
      const movedDate = addDays(expense.date, dayCount);
      return { ...expense, date: includesDate(editedDates, movedDate) ? movedDate : editedDates.to };
    });
}
