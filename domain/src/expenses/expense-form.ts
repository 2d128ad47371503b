import { formatPlainDecimal, normaliseText, parseNok, toOsloDate } from '../format';
import {
  type CalendarDate,
  type Expense,
  type ExpenseKind,
  isDeepEqual,
  type Language,
  type Trip,
  UNSAVED,
} from '../records';
import {
  collectIssues,
  type FieldError,
  type FormSubmission,
  getEditedValues,
  validateExpense,
  type ValidationIssue,
} from '../validation';

export interface ExpenseFormValues {
  kind: ExpenseKind;
  /** Text as typed. */
  amountNok: string;
  date: CalendarDate;
  note: string;
  receiptUri: string | null;
}

export interface ExpenseFormResult {
  expense: Expense;
  /** `field` is a key of `ExpenseFormValues`. */
  issues: ValidationIssue[];
  /** False when there is nothing to write, and so nothing to confirm. */
  isChanged: boolean;
}

/** Returns the unsaved expense that the editor opens with. */
export function createExpense(trip: Pick<Trip, 'id' | 'startedAt'>, id: string): Expense {
  return {
    id,
    updatedAt: UNSAVED,
    tripId: trip.id,
    kind: 'parking',
    amountNok: null,
    date: toOsloDate(trip.startedAt),
    note: '',
    receiptUri: null,
    fromSuggestion: false,
    tollPointId: null,
    passedAt: null,
  };
}

export function toExpenseFormValues(
  { kind, amountNok, date, note, receiptUri }: Expense,
  language: Language,
): ExpenseFormValues {
  return {
    kind,
    amountNok: amountNok === null ? '' : formatPlainDecimal(amountNok, 2, language),
    date,
    note,
    receiptUri,
  };
}

/** Only an accepted suggestion may wait for its amount. */
function checkAmountPresence({ amountNok, fromSuggestion }: Expense): FieldError | null {
  return amountNok === null && !fromSuggestion ? { code: 'required' } : null;
}

/** Applies the edited fields of `form` to `storedExpense`, which is the latest version and may be newer than the form. */
export function applyExpenseForm(storedExpense: Expense, form: FormSubmission<ExpenseFormValues>): ExpenseFormResult {
  const { amountNok, note, ...otherValues } = getEditedValues(form);
  const amount = amountNok === undefined ? { value: storedExpense.amountNok } : parseNok(amountNok);
  const expense: Expense = {
    ...storedExpense,
    ...otherValues,
    amountNok: amount.value ?? null,
    note: note === undefined ? storedExpense.note : normaliseText(note),
  };
  const amountError = amount.errorCode ? { code: amount.errorCode } : checkAmountPresence(expense);
  return {
    expense,
    issues: [...collectIssues({ amountNok: amountError }), ...validateExpense(expense)],
    isChanged: storedExpense.updatedAt === UNSAVED || !isDeepEqual(expense, storedExpense),
  };
}
