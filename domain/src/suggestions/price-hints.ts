import { addDays, MINUTE_MS } from '../format';
import type { CalendarDate, Expense, Instant, Period, Suggestion, TollPoint, Trip } from '../records';
import { getListPriceNok, isRushHour } from './toll-prices';

/** Older payments are not offered, since prices change. */
const PRICE_HISTORY_DAY_COUNT = 180;

export interface PriceHint {
  kind: 'hour_rule' | 'last_paid' | 'list_price';
  amountNok: number;
}

/** The records of `getPriceHistoryPeriod`, which include the expense's own trip. */
export interface PriceHistory {
  trips: Pick<Trip, 'id' | 'vehicleId'>[];
  expenses: Expense[];
  suggestions: Suggestion[];
}

/** An expense or a suggestion. */
export type PricedItem = Pick<Expense, 'tripId' | 'tollPointId' | 'passedAt'>;

interface Passage {
  tollPointId: string;
  passedAt: Instant;
}

export function getPriceHistoryPeriod(date: CalendarDate): Period {
  return { from: addDays(date, -PRICE_HISTORY_DAY_COUNT), to: date };
}

/** Keeps the items that come from a toll point, oldest first. */
function listPassages<Item extends PricedItem>(items: Item[]): (Item & Passage)[] {
  return items
    .filter((item): item is Item & Passage => item.tollPointId !== null && item.passedAt !== null)
    .sort((first, second) => Date.parse(first.passedAt) - Date.parse(second.passedAt));
}

/** Prices and the hour rule are per vehicle. */
function filterByVehicle({ trips, expenses, suggestions }: PriceHistory, tripId: string): Omit<PriceHistory, 'trips'> {
  const vehicleId = trips.find((trip) => trip.id === tripId)?.vehicleId;
  const tripIds = new Set(trips.filter((trip) => trip.vehicleId === vehicleId).map((trip) => trip.id));
  return {
    expenses: expenses.filter((expense) => tripIds.has(expense.tripId)),
    suggestions: suggestions.filter((suggestion) => tripIds.has(suggestion.tripId)),
  };
}

/** A station without a group shares the hour rule with no other. */
function listHourRuleStationIds(station: TollPoint, tollPoints: TollPoint[]): string[] {
  if (!station.hourRuleGroup) return [station.id];
  return tollPoints.filter(({ hourRuleGroup }) => hourRuleGroup === station.hourRuleGroup).map(({ id }) => id);
}

/** A paid passage opens the free period; a free passage does not extend it. */
function isWithinHourRule(passedAt: Instant, groupPassages: Passage[], hourRuleMinutes: number): boolean {
  let freeUntilMs = -Infinity;
  for (const passage of groupPassages.filter((other) => other.passedAt < passedAt)) {
    const passedAtMs = Date.parse(passage.passedAt);
    if (passedAtMs >= freeUntilMs) freeUntilMs = passedAtMs + hourRuleMinutes * MINUTE_MS;
  }
  return Date.parse(passedAt) < freeUntilMs;
}

/** Under an hour rule, an amount of 0 was a free repeat and says nothing about the price. */
function findLastPaidNok(passage: Passage, expenses: Expense[], tollPoint: TollPoint | undefined): number | null {
  const payments = expenses
    .filter(({ tollPointId, passedAt }) => tollPointId === passage.tollPointId && passedAt !== passage.passedAt)
    .filter(({ amountNok }) => amountNok !== null && (amountNok > 0 || !tollPoint?.hourRuleMinutes));
  const lastPayment = listPassages(payments)
    .reverse()
    .find(({ passedAt }) => !tollPoint || isRushHour(tollPoint, passedAt) === isRushHour(tollPoint, passage.passedAt));
  return lastPayment?.amountNok ?? null;
}

/** Lists the amounts to offer for a toll or ferry from a suggestion, the most likely one first. */
export function listPriceHints(item: PricedItem, history: PriceHistory, tollPoints: TollPoint[]): PriceHint[] {
  const { tollPointId, passedAt } = item;
  if (tollPointId === null || passedAt === null) return [];
  const { expenses, suggestions } = filterByVehicle(history, item.tripId);
  const tollPoint = tollPoints.find(({ id }) => id === tollPointId);
  const hints: PriceHint[] = [];

  if (tollPoint?.hourRuleMinutes) {
    const stationIds = listHourRuleStationIds(tollPoint, tollPoints);
    // The car also passed the stations whose suggestions are still unanswered, as on a private trip.
    const openSuggestions = suggestions.filter(({ status, isUncertain }) => status === 'open' && !isUncertain);
    const groupItems = [...expenses, ...openSuggestions].filter((other) =>
      stationIds.includes(other.tollPointId ?? ''),
    );
    if (isWithinHourRule(passedAt, listPassages(groupItems), tollPoint.hourRuleMinutes)) {
      hints.push({ kind: 'hour_rule', amountNok: 0 });
    }
  }

  const lastPaidNok = findLastPaidNok({ tollPointId, passedAt }, expenses, tollPoint);
  if (lastPaidNok !== null) return [...hints, { kind: 'last_paid', amountNok: lastPaidNok }];

  const suggestion = suggestions.find((other) => other.tollPointId === tollPointId && other.passedAt === passedAt);
  const listPriceNok = suggestion?.estimatedNok ?? (tollPoint ? getListPriceNok(tollPoint, passedAt) : null);
  return listPriceNok === null ? hints : [...hints, { kind: 'list_price', amountNok: listPriceNok }];
}
