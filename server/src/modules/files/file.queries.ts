import type { Instant } from '@veilogg/domain/records';
import type { EncodedTrack } from '@veilogg/domain/sync';
import { and, eq, notExists } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { matchIds } from '../records/record.queries';
import { trips } from '../records/trip-record.tables';
import { receipts, tracks } from './file.tables';

export interface ReceiptKey {
  expenseId: string;
  receiptUri: string;
}

const isCurrentTrack = and(
  eq(trips.userId, tracks.userId),
  eq(trips.id, tracks.tripId),
  eq(trips.trackVersion, tracks.trackVersion),
);

/** A version's content never changes, so a repeated upload is ignored. */
export async function insertTrack(
  executor: Executor,
  userId: string,
  tripId: string,
  track: EncodedTrack,
): Promise<void> {
  await executor
    .insert(tracks)
    .values({ userId, tripId, ...track })
    .onConflictDoNothing();
}

/** Returns the track that the trip's `trackVersion` names. */
export async function findTrack(executor: Executor, userId: string, tripId: string): Promise<EncodedTrack | undefined> {
  const [track] = await executor
    .select({ trackVersion: tracks.trackVersion, points: tracks.points })
    .from(tracks)
    .innerJoin(trips, isCurrentTrack)
    .where(and(eq(tracks.userId, userId), eq(tracks.tripId, tripId)));
  return track;
}

export function listTripsWithTrack(executor: Executor, userId: string): Promise<{ id: string; startedAt: Instant }[]> {
  return executor
    .select({ id: trips.id, startedAt: trips.startedAt })
    .from(tracks)
    .innerJoin(trips, isCurrentTrack)
    .where(eq(tracks.userId, userId));
}

/** Deletes the tracks that their trips no longer name. They may hold private driving that the driver trimmed off. */
export async function deleteReplacedTracks(executor: Executor, userId: string, tripIds: string[]): Promise<void> {
  const isReplaced = notExists(executor.select({ id: trips.id }).from(trips).where(isCurrentTrack));
  await executor.delete(tracks).where(and(eq(tracks.userId, userId), matchIds(tracks.tripId, tripIds), isReplaced));
}

export async function insertReceipt(
  executor: Executor,
  userId: string,
  key: ReceiptKey,
  content: Buffer,
): Promise<void> {
  await executor
    .insert(receipts)
    .values({ userId, ...key, content })
    .onConflictDoNothing();
}

export async function findReceipt(executor: Executor, userId: string, key: ReceiptKey): Promise<Buffer | undefined> {
  const [receipt] = await executor
    .select({ content: receipts.content })
    .from(receipts)
    .where(
      and(eq(receipts.userId, userId), eq(receipts.expenseId, key.expenseId), eq(receipts.receiptUri, key.receiptUri)),
    );
  return receipt?.content;
}

/** Includes replaced receipts. */
export function listReceiptKeys(executor: Executor, userId: string): Promise<ReceiptKey[]> {
  return executor
    .select({ expenseId: receipts.expenseId, receiptUri: receipts.receiptUri })
    .from(receipts)
    .where(eq(receipts.userId, userId));
}
