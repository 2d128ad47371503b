import { notInArray } from 'drizzle-orm';
import { findRecord } from '../../../database/record.queries';
import { expenses } from '../../../database/record.tables';
import { replacedReceipts } from '../../../database/sync.tables';
import { getReceiptPath } from '../../../session/account-paths';
import type { Account } from '../../../session/account.types';

const CONTENT_TYPE = 'image/jpeg';

/** Returns the receipt's path for the files adapter, after downloading it if this phone lacks it. */
export async function loadReceipt(account: Account, expenseId: string, receiptUri: string): Promise<string> {
  const { files } = account.services;
  const path = getReceiptPath(account, receiptUri);
  if (!files.hasFile(path)) {
    const bytes = await account.api.downloadBytes('/expenses/{id}/receipt', CONTENT_TYPE, { path: { id: expenseId } });
    await files.writeFile(path, bytes);
  }
  return path;
}

/** Does nothing if the expense now has no receipt, or that of another device. */
export async function uploadReceipt(account: Account, expenseId: string): Promise<void> {
  const { files } = account.services;
  const expense = await account.database.read((database) => findRecord(database, 'expense', expenseId));
  if (!expense?.receiptUri) return;
  const path = getReceiptPath(account, expense.receiptUri);
  if (!files.hasFile(path)) return;

  await account.api.requestNoContent('put', '/expenses/{id}/receipt', {
    path: { id: expenseId },
    query: { receiptUri: expense.receiptUri },
    headers: { 'Content-Type': CONTENT_TYPE },
    body: await files.readBytes(path),
  });
}

/** Deletes the files of deleted expenses. The transaction that deletes an expense cannot, since it may roll back. */
export function deleteObsoleteReceipts(account: Account): Promise<void> {
  return account.database.write(async (transaction) => {
    const isObsolete = notInArray(replacedReceipts.expenseId, transaction.select({ id: expenses.id }).from(expenses));
    for (const { receiptUri } of await transaction.delete(replacedReceipts).where(isObsolete).returning()) {
      account.services.files.deleteFile(getReceiptPath(account, receiptUri));
    }
  });
}
