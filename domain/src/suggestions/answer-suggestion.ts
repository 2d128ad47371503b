import type { RateTables } from '../allowance';
import { createExpense } from '../expenses';
import { alignToTripDate, toOsloDate } from '../format';
import { type ChangeSet, type Expense, type Suggestion, tagRecords, type Trip, type TripAggregate } from '../records';
import { reviseTrip, setFerryKm, sumFerryKm } from '../trips';
import { LIMITS } from '../validation';

export interface Acceptance {
  /** The suggestion's id. */
  id: string;
  /** The expense's amount. It stays blank unless the driver has confirmed one. */
  amountNok?: number | null;
}

function getPassageTimeMs({ passedAt }: Suggestion | Expense): number {
  return passedAt === null ? Number.MAX_SAFE_INTEGER : Date.parse(passedAt);
}

/** Tolls and ferries in track order, then passengers. */
export function sortByPassage<Item extends Suggestion | Expense>(items: Item[]): Item[] {
  return [...items].sort((first, second) => getPassageTimeMs(first) - getPassageTimeMs(second));
}

export function listOpenSuggestions(suggestions: Suggestion[]): Suggestion[] {
  return sortByPassage(suggestions.filter(({ status }) => status === 'open'));
}

/** What "Accept all" accepts. An uncertain suggestion needs an answer of its own. */
export function listCertainSuggestions(suggestions: Suggestion[]): Suggestion[] {
  return listOpenSuggestions(suggestions).filter(({ isUncertain }) => !isUncertain);
}

/** Inverts the first 8 digits of the UUID. Two devices that accept one suggestion thus create one expense, not two. */
function deriveExpenseId(suggestionId: string): string {
  const invertedDigits = 0xffffffff - parseInt(suggestionId.slice(0, 8), 16);
  return invertedDigits.toString(16).padStart(8, '0') + suggestionId.slice(8);
}

function createSuggestedExpense(trip: Trip, suggestion: Suggestion, amountNok: number | null): Expense {
  const { id, kind, label, tollPointId, passedAt } = suggestion;
  return {
    ...createExpense(trip, deriveExpenseId(id)),
    kind: kind === 'ferry' ? 'ferry' : 'toll',
    amountNok,
    date: toOsloDate(alignToTripDate(passedAt ?? trip.startedAt, trip)),
    note: label,
    fromSuggestion: true,
    tollPointId,
    passedAt,
  };
}

function addPassengers(trip: Trip, names: string[]): Trip {
  const newNames = names.filter((name) => !trip.passengerNames.includes(name));
  const passengerNames = [...trip.passengerNames, ...newNames].slice(0, LIMITS.maxPassengerCount);
  return { ...trip, passengerNames, passengerCount: Math.max(trip.passengerCount, passengerNames.length) };
}

/** A toll or a ferry becomes an expense, and passengers join the trip. A suggestion that is not open is skipped. */
export function acceptSuggestions(
  { trip, suggestions }: Pick<TripAggregate, 'trip' | 'suggestions'>,
  acceptances: Acceptance[],
  rateTables: RateTables,
): ChangeSet {
  const amountsById = new Map(acceptances.map(({ id, amountNok }) => [id, amountNok]));
  const accepted = listOpenSuggestions(suggestions)
    .filter(({ id }) => amountsById.has(id))
    .map((suggestion): Suggestion => ({ ...suggestion, status: 'accepted' }));
  const expenses = accepted
    .filter(({ kind }) => kind !== 'passenger')
    .map((suggestion) => createSuggestedExpense(trip, suggestion, amountsById.get(suggestion.id) ?? null));
  const names = accepted.flatMap(({ passengerNames }) => passengerNames);
  const trips = names.length > 0 ? [reviseTrip(addPassengers(trip, names), rateTables)] : [];
  return {
    upserts: [...tagRecords('trip', trips), ...tagRecords('suggestion', accepted), ...tagRecords('expense', expenses)],
  };
}

/** For a ferry this means that there was no fare: the crossing stays deducted. */
export function dismissSuggestion(suggestion: Suggestion): ChangeSet {
  return { upserts: tagRecords('suggestion', [{ ...suggestion, status: 'dismissed' }]) };
}

/** The answer "I did not take a ferry": the crossing's km are claimed again. */
export function denyFerryCrossing(
  { trip, suggestions }: Pick<TripAggregate, 'trip' | 'suggestions'>,
  crossing: Suggestion,
  rateTables: RateTables,
): ChangeSet {
  const remainingFerryKm = sumFerryKm(suggestions.filter(({ id }) => id !== crossing.id));
  return {
    upserts: [
      { kind: 'trip', record: reviseTrip(setFerryKm(trip, remainingFerryKm), rateTables) },
      { kind: 'suggestion', record: { ...crossing, status: 'dismissed', ferryKm: 0 } },
    ],
  };
}

/** Lists the answered crossings that are deducted but have no expense to show for it. These can still be denied. */
export function listFareFreeCrossings({ suggestions, expenses }: Omit<TripAggregate, 'trip'>): Suggestion[] {
  const expenseIds = new Set(expenses.map(({ id }) => id));
  return suggestions.filter(
    ({ id, status, ferryKm }) => status !== 'open' && ferryKm > 0 && !expenseIds.has(deriveExpenseId(id)),
  );
}
