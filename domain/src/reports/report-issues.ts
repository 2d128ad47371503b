import { toOsloDate } from '../format';
import type { CalendarDate, Expense, ExpenseKind, Trip } from '../records';
import { sortTripsByStart } from './report-lines';
import { canDuplicateDrive, listClaimedIntervals, selectOverlappingTrips } from './report-overlaps';
import { groupByTripId, type ReportSource } from './report-source';

type TripIssueCode =
  | 'unknown_place'
  | 'unnamed_passenger'
  | 'missing_purpose'
  | 'open_suggestions'
  | 'overlapping_trip'
  | 'duplicate_drive'
  | 'drive_already_claimed';

/** `code` tells which screen has the fix. */
export type ReportIssue =
  | { code: 'missing_name' | 'missing_address' | 'missing_recipient' }
  | { code: 'drafts_left_out' | 'older_unclaimed_trips'; count: number; date: CalendarDate }
  | { code: TripIssueCode; tripId: string; date: CalendarDate }
  | {
      code: 'blank_amount' | 'missing_receipt';
      tripId: string;
      date: CalendarDate;
      expenseId: string;
      expenseKind: ExpenseKind;
    };

/** Tolls and parking need no receipt when the claim gives clock times (skattebetalingsforskriften § 5-6-11 (6)). */
export function isReceiptRequired({ kind, amountNok }: Pick<Expense, 'kind' | 'amountNok'>): boolean {
  return kind !== 'toll' && kind !== 'parking' && amountNok !== 0;
}

function isBlank(text: string | undefined): boolean {
  return (text ?? '').trim() === '';
}

function hasUnknownPlace(trip: Trip): boolean {
  return [trip.startAddress, trip.endAddress, ...trip.visits.map((visit) => visit.address)].some(isBlank);
}

function hasUnnamedPassenger(trip: Trip): boolean {
  return trip.passengerNames.filter((name) => !isBlank(name)).length < trip.passengerCount;
}

function createTripIssues(code: TripIssueCode, trips: Trip[]): ReportIssue[] {
  return sortTripsByStart(trips).map((trip) => ({ code, tripId: trip.id, date: toOsloDate(trip.startedAt) }));
}

function createExpenseIssues(code: 'blank_amount' | 'missing_receipt', expenses: Expense[]): ReportIssue[] {
  return expenses.map(({ id, tripId, date, kind }) => ({ code, tripId, date, expenseId: id, expenseKind: kind }));
}

function listExpenses(trips: Trip[], source: ReportSource): Expense[] {
  const expensesByTripId = groupByTripId(source.expenses);
  return sortTripsByStart(trips).flatMap((trip) => expensesByTripId.get(trip.id) ?? []);
}

/** Lists what must be fixed before `trips` can be reported to `recipientId`. */
export function listBlockers(trips: Trip[], recipientId: string | null, source: ReportSource): ReportIssue[] {
  const accountIssues: ReportIssue[] = [];
  if (isBlank(source.profile?.displayName)) accountIssues.push({ code: 'missing_name' });
  if (isBlank(source.profile?.postalAddress)) accountIssues.push({ code: 'missing_address' });
  if (!source.recipients.some(({ id }) => id === recipientId)) accountIssues.push({ code: 'missing_recipient' });

  const tripsWithoutPurpose = trips.filter((trip) => isBlank(trip.purpose));
  const blankExpenses = listExpenses(trips, source).filter((expense) => expense.amountNok === null);
  return [
    ...accountIssues,
    ...createTripIssues('missing_purpose', tripsWithoutPurpose),
    ...createTripIssues('unknown_place', trips.filter(hasUnknownPlace)),
    ...createTripIssues('unnamed_passenger', trips.filter(hasUnnamedPassenger)),
    ...createExpenseIssues('blank_amount', blankExpenses),
  ];
}

/** Lists the members of `trips` that would be paid twice. `claimId` is null unless they are a correction's. */
export function listDuplicateBlockers(trips: Trip[], claimId: string | null, source: ReportSource): ReportIssue[] {
  const checkedTrips = trips.filter(canDuplicateDrive);
  const sentTrips = source.trips.filter(({ type, reportId }) => type === 'work' && claimId && reportId === claimId);
  const claimTrips = [...trips, ...sentTrips].filter(canDuplicateDrive);
  const claimedIntervals = listClaimedIntervals(source, claimId);
  return [
    ...createTripIssues('duplicate_drive', selectOverlappingTrips(checkedTrips, claimTrips)),
    ...createTripIssues('drive_already_claimed', selectOverlappingTrips(checkedTrips, claimedIntervals)),
  ];
}

/** Lists the overlaps that do not block a report: those with a manual or a private trip. */
function listOverlapWarnings(trips: Trip[], source: ReportSource): ReportIssue[] {
  const manualOrPrivateTrips = source.trips.filter((trip) => !canDuplicateDrive(trip) || trip.type === 'private');
  const manualTrips = trips.filter((trip) => !canDuplicateDrive(trip));
  return createTripIssues('overlapping_trip', [
    ...selectOverlappingTrips(trips.filter(canDuplicateDrive), manualOrPrivateTrips),
    ...selectOverlappingTrips(manualTrips, source.trips),
  ]);
}

export function listTripWarnings(trips: Trip[], source: ReportSource): ReportIssue[] {
  const openSuggestionsByTripId = groupByTripId(source.suggestions.filter(({ status }) => status === 'open'));
  const tripsWithOpenSuggestions = trips.filter((trip) => openSuggestionsByTripId.has(trip.id));
  const undocumentedExpenses = listExpenses(trips, source).filter(
    (expense) => expense.receiptUri === null && isReceiptRequired(expense),
  );
  return [
    ...listOverlapWarnings(trips, source),
    ...createExpenseIssues('missing_receipt', undocumentedExpenses),
    ...createTripIssues('open_suggestions', tripsWithOpenSuggestions),
  ];
}

/** Warns of the trips that a claim does not hold: `drafts` of its period, and older unclaimed trips. */
export function listOmissionWarnings(drafts: Trip[], { olderTrips }: ReportSource): ReportIssue[] {
  const [firstDraft] = sortTripsByStart(drafts);
  const warnings: ReportIssue[] = [];
  if (firstDraft)
    warnings.push({ code: 'drafts_left_out', count: drafts.length, date: toOsloDate(firstDraft.startedAt) });
  if (olderTrips)
    warnings.push({ code: 'older_unclaimed_trips', count: olderTrips.count, date: olderTrips.earliestDate });
  return warnings;
}
