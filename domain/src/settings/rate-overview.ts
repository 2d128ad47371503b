import { sumNok } from '../allowance';
import type { CalendarDate } from '../records';

export function sortRatesLatestFirst<Row extends { validFrom: CalendarDate }>(rows: Row[]): Row[] {
  return [...rows].sort((a, b) => (a.validFrom < b.validFrom ? 1 : -1));
}

export function splitRateByTax(perKmNok: number, taxFreeLimitNok: number): { taxFreeNok: number; taxableNok: number } {
  const taxFreeNok = Math.min(perKmNok, taxFreeLimitNok);
  return { taxFreeNok, taxableNok: sumNok([perKmNok, -taxFreeNok]) };
}
