import { type Expense, tagRecords, UNSAVED } from '@veilogg/domain/records';
import { fileApi, readBody } from '../../../api/client';
import { commitChanges } from '../../sync/services/commit.service';

/** An image that is chosen but not uploaded. */
export interface NewReceipt {
  receiptUri: string;
  image: Blob;
}

export function fetchReceipt({ id }: Expense): Promise<Blob> {
  return readBody(fileApi.GET('/expenses/{id}/receipt', { params: { path: { id } }, parseAs: 'blob' }));
}

async function uploadReceipt({ id }: Expense, { receiptUri, image }: NewReceipt): Promise<void> {
  await fileApi.PUT('/expenses/{id}/receipt', {
    params: { path: { id }, query: { receiptUri } },
    headers: { 'Content-Type': 'image/jpeg' },
    // The generated type of a binary body is `string`, so the serializer supplies the bytes.
    body: '',
    bodySerializer: () => image,
  });
}

/** The record names a receipt only after the upload, so a failed upload leaves no reference to a missing image. */
export async function saveExpense(expense: Expense, newReceipt: NewReceipt | undefined): Promise<void> {
  if (newReceipt) {
    // The server takes a receipt only for an expense that it has.
    if (expense.updatedAt === UNSAVED)
      await commitChanges({ upserts: tagRecords('expense', [{ ...expense, receiptUri: null }]) });
    await uploadReceipt(expense, newReceipt);
  }
  await commitChanges({ upserts: tagRecords('expense', [expense]) });
}
