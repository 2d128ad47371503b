import type { AgreedRate, CalendarDate, Rate } from '../records';

/** The first row of the server's rate table. The app ships with it, so that it works before the first sync. */
export const BUNDLED_RATE: Rate = {
  id: '7d0c1f0e-4448-4a00-8000-000000000001',
  validFrom: '2023-01-01',
  perKmNok: 4.48,
  passengerPerKmNok: 1,
  trailerPerKmNok: 1,
  forestRoadPerKmNok: 1,
  taxFreePerKmNok: 3.5,
  taxFreePassengerPerKmNok: 1,
};

export interface RateTables {
  rates: Rate[];
  agreedRates: AgreedRate[];
}

/** Rows with an equal `validFrom` are ordered by id, so that every device selects the same one. */
function findValidRow<Row extends Rate | AgreedRate>(rows: Row[], date: CalendarDate): Row | undefined {
  return rows
    .filter((row) => row.validFrom <= date)
    .sort((a, b) => (a.validFrom + a.id < b.validFrom + b.id ? -1 : 1))
    .at(-1);
}

/** Returns the table's row for `date`, with the id and figures of the agreed rate where one is valid. */
export function resolveRate({ rates, agreedRates }: RateTables, date: CalendarDate): Rate {
  const rate = findValidRow(rates, date) ?? BUNDLED_RATE;
  const agreedRate = findValidRow(agreedRates, date);
  if (!agreedRate) return rate;
  const { id, validFrom, perKmNok, passengerPerKmNok } = agreedRate;
  return { ...rate, id, validFrom, perKmNok, passengerPerKmNok };
}
