import { computeLogbookTotals, type LogbookTotals, type RateTables } from '../allowance';
import { normaliseLine } from '../format';
import { type ChangeSet, type Expense, type Suggestion, tagRecords, type Trip } from '../records';
import { type Acceptance, acceptSuggestions } from '../suggestions';
import { selectRecords } from '../sync';
import { completeTrip } from '../trips';
import { validateTrip, type ValidationIssue } from '../validation';
import type { ReviewGroup, ReviewItem } from './review-groups';

/** What the driver confirms for a group: the proposal, or their own choice. */
export type ReviewAnswer = Pick<Trip, 'type' | 'purpose'>;

/** The records that confirming one draft writes. */
export interface Confirmation {
  draft: Trip;
  trip: Trip;
  acceptedSuggestions: Suggestion[];
  createdExpenses: Expense[];
}

export interface AnsweredGroup extends ReviewGroup {
  answer: ReviewAnswer;
  confirmations: Confirmation[];
  issues: ValidationIssue[];
  totals: LogbookTotals;
  /** True when the answer completes every trip of the group. */
  isReady: boolean;
}

function confirmItem(item: ReviewItem, answer: ReviewAnswer, rateTables: RateTables): Confirmation {
  const { trip: draft, suggestions, proposal, proposedExpenses } = item;
  if (answer.type === 'private') {
    const trip = completeTrip({ ...draft, type: 'private' }, rateTables);
    return { draft, trip, acceptedSuggestions: [], createdExpenses: [] };
  }

  const passengerNames = draft.passengerCount > 0 ? draft.passengerNames : (proposal.details?.passengerNames ?? []);
  const trip = completeTrip(
    {
      ...draft,
      type: 'work',
      purpose: normaliseLine(answer.purpose),
      favouriteId: proposal.details?.favouriteId ?? draft.favouriteId,
      passengerNames,
      passengerCount: Math.max(draft.passengerCount, passengerNames.length),
    },
    rateTables,
  );
  const acceptances: Acceptance[] = [
    ...proposedExpenses.map(({ suggestion, price }) => ({ id: suggestion.id, amountNok: price.amountNok })),
    ...suggestions.filter((suggestion) => isAnsweredBy(suggestion, passengerNames)),
  ];
  const { upserts = [] } = acceptSuggestions({ trip, suggestions }, acceptances, rateTables);
  return {
    draft,
    trip,
    acceptedSuggestions: selectRecords(upserts, 'suggestion'),
    createdExpenses: selectRecords(upserts, 'expense'),
  };
}

function isAnsweredBy(suggestion: Suggestion, passengerNames: string[]): boolean {
  return suggestion.kind === 'passenger' && suggestion.passengerNames.every((name) => passengerNames.includes(name));
}

/** Works out what confirming `group` would write. `edits` replaces parts of the proposed answer. */
export function answerGroup(
  group: ReviewGroup,
  edits: Partial<ReviewAnswer> | undefined,
  rateTables: RateTables,
): AnsweredGroup {
  const { details } = group.items[0].proposal;
  const answer: ReviewAnswer = { type: details?.type ?? 'work', purpose: details?.purpose ?? '', ...edits };
  const confirmations = group.items.map((item) => confirmItem(item, answer, rateTables));
  const trips = confirmations.map(({ trip }) => trip);
  const expenses = [
    ...group.items.flatMap((item) => item.expenses),
    ...confirmations.flatMap(({ createdExpenses }) => createdExpenses),
  ];
  const issues = trips.flatMap(validateTrip);
  const isReady = issues.length === 0 && trips.every((trip) => trip.state === 'complete');
  return { ...group, answer, confirmations, issues, totals: computeLogbookTotals(trips, expenses), isReady };
}

export function saveConfirmations(confirmations: Confirmation[]): ChangeSet {
  return {
    upserts: confirmations.flatMap(({ trip, acceptedSuggestions, createdExpenses }) => [
      ...tagRecords('trip', [trip]),
      ...tagRecords('suggestion', acceptedSuggestions),
      ...tagRecords('expense', createdExpenses),
    ]),
  };
}
