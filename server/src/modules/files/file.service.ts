import { type EncodedTrack, isJpeg } from '@veilogg/domain/sync';
import type { Database } from '../../database/connection';
import { ProblemError } from '../../http/problem';
import { getRecord } from '../records/record.queries';
import { withAccountLock } from '../records/write-records';
import { findReceipt, findTrack, insertReceipt, insertTrack, type ReceiptKey } from './file.queries';

/** Ignores a version that another device has replaced, because the trip never names it again. */
export function saveTrack(database: Database, userId: string, tripId: string, track: EncodedTrack): Promise<void> {
  return withAccountLock(database, userId, async (transaction) => {
    const { trackVersion } = await getRecord(transaction, userId, 'trip', tripId);
    if (track.trackVersion === trackVersion) await insertTrack(transaction, userId, tripId, track);
  });
}

export async function getTrack(database: Database, userId: string, tripId: string): Promise<EncodedTrack> {
  const track = await findTrack(database, userId, tripId);
  if (!track) throw new ProblemError(404, 'not_found', `The account has no current track for trip ${tripId}.`);
  return track;
}

export async function saveReceipt(database: Database, userId: string, key: ReceiptKey, content: Buffer): Promise<void> {
  if (!isJpeg(content)) throw new ProblemError(415, 'unsupported_media_type', 'The body is not a JPEG image.');
  await withAccountLock(database, userId, async (transaction) => {
    await getRecord(transaction, userId, 'expense', key.expenseId);
    await insertReceipt(transaction, userId, key, content);
  });
}

export async function getReceipt(database: Database, userId: string, expenseId: string): Promise<Buffer> {
  const { receiptUri } = await getRecord(database, userId, 'expense', expenseId);
  const content = receiptUri === null ? undefined : await findReceipt(database, userId, { expenseId, receiptUri });
  if (!content)
    throw new ProblemError(404, 'not_found', `The account has no current receipt for expense ${expenseId}.`);
  return content;
}
