import { getMonthPeriod, toOsloMonth } from '../format';
import type { CalendarMonth, Expense, Favourite, Period, Suggestion, TollPoint, Trip, TripAggregate } from '../records';
import { getPriceHistoryPeriod, listCertainSuggestions, listPriceHints, type PriceHint } from '../suggestions';
import { sortNewestFirst } from '../trips';
import { type Proposal, proposeDetails } from './propose-details';
import { isSameRoute } from './route-history';

/** The records of `getReviewHistoryPeriod`. */
export interface ReviewHistory {
  trips: Trip[];
  expenses: Expense[];
  suggestions: Suggestion[];
}

/** A toll or ferry suggestion with the amount that confirming enters for it. */
interface ProposedExpense {
  suggestion: Suggestion;
  price: PriceHint;
}

export interface ReviewItem extends TripAggregate {
  proposal: Proposal;
  proposedExpenses: ProposedExpense[];
}

/** Drafts on one route, in either direction, that have the same proposal or the same reason for having none. */
export interface ReviewGroup {
  /** The id of the first trip. */
  id: string;
  items: [ReviewItem, ...ReviewItem[]];
}

/** The month and the half year before it, so that the work does not grow with the age of the account. */
export function getReviewHistoryPeriod(month: CalendarMonth): Period {
  const { from, to } = getMonthPeriod(month);
  return { from: getPriceHistoryPeriod(from).from, to };
}

/** A suggestion that is uncertain, or has no known price, stays open for the driver to answer. */
function listProposedExpenses(
  suggestions: Suggestion[],
  history: ReviewHistory,
  tollPoints: TollPoint[],
): ProposedExpense[] {
  return listCertainSuggestions(suggestions).flatMap((suggestion) => {
    const [price] = listPriceHints(suggestion, history, tollPoints);
    return price ? [{ suggestion, price }] : [];
  });
}

function getProposalKey({ details, reason }: Proposal): string {
  return details ? JSON.stringify([details.type, details.purpose, details.passengerNames]) : reason.code;
}

function groupItems(items: ReviewItem[]): ReviewGroup[] {
  const groups: ReviewGroup[] = [];
  for (const item of items) {
    const group = groups.find(
      ({ items: [first] }) =>
        getProposalKey(first.proposal) === getProposalKey(item.proposal) && isSameRoute(first.trip, item.trip),
    );
    if (group) group.items.push(item);
    else groups.push({ id: item.trip.id, items: [item] });
  }
  return groups;
}

export function hasProposal(group: ReviewGroup): boolean {
  return group.items[0].proposal.details !== null;
}

/** Groups the drafts of `month`. The groups that need an answer from the driver come first. */
export function listReviewGroups(
  month: CalendarMonth,
  history: ReviewHistory,
  { favourites, tollPoints }: { favourites: Favourite[]; tollPoints: TollPoint[] },
): ReviewGroup[] {
  const trips = sortNewestFirst(history.trips);
  const completedTrips = trips.filter((trip) => trip.state !== 'draft');
  const drafts = trips.filter((trip) => trip.state === 'draft' && toOsloMonth(trip.startedAt) === month).reverse();
  const groups = groupItems(
    drafts.map((trip) => {
      const suggestions = history.suggestions.filter(({ tripId }) => tripId === trip.id);
      return {
        trip,
        suggestions,
        expenses: history.expenses.filter(({ tripId }) => tripId === trip.id),
        proposal: proposeDetails(trip, completedTrips, favourites),
        proposedExpenses: listProposedExpenses(suggestions, history, tollPoints),
      };
    }),
  );
  return [...groups.filter((group) => !hasProposal(group)), ...groups.filter(hasProposal)];
}

export function countGroupTrips(groups: ReviewGroup[]): number {
  return groups.reduce((tripCount, group) => tripCount + group.items.length, 0);
}
