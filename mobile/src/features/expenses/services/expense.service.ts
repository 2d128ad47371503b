import { applyExpenseForm, type ExpenseFormValues } from '@veilogg/domain/expenses';
import { type Expense, tagRecords, UNSAVED } from '@veilogg/domain/records';
import { assertNoIssues, type FormSubmission } from '@veilogg/domain/validation';
import { commitChanges } from '../../../database/commit-changes';
import { findRecord } from '../../../database/record.queries';
import { getReceiptPath } from '../../../session/account-paths';
import type { Account } from '../../../session/account.types';

/** An image that stays in the cache directory until its expense is saved, so that a discarded form leaves no file. */
export interface PickedReceipt {
  receiptUri: string;
  cacheUri: string;
}

/** Does nothing when a save that failed later has already moved the file. */
export async function storeReceipt(account: Account, { receiptUri, cacheUri }: PickedReceipt): Promise<void> {
  const { files } = account.services;
  const path = getReceiptPath(account, receiptUri);
  if (!files.hasFile(path)) await files.importFile(cacheUri, path);
}

/** Applies the form to the version that is stored when the transaction starts, not to the one on screen. */
export function saveExpenseForm(
  account: Account,
  openedExpense: Expense,
  form: FormSubmission<ExpenseFormValues>,
): Promise<void> {
  return commitChanges(account, async (transaction) => {
    const storedExpense = await findRecord(transaction, 'expense', openedExpense.id);
    if (!storedExpense && openedExpense.updatedAt !== UNSAVED)
      throw new Error(`Expense ${openedExpense.id} was deleted.`);
    const { expense, issues, isChanged } = applyExpenseForm(storedExpense ?? openedExpense, form);
    assertNoIssues(issues);
    return { upserts: tagRecords('expense', isChanged ? [expense] : []) };
  });
}
