import type { TrackPoint } from '@veilogg/domain/records';
import { createProgress, type Fix, isUsableFix, type ProgressUpdate } from '@veilogg/domain/track';
import { and, desc, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Database } from '../../../database/database';
import { splitIntoBatches } from '../../../database/sql-lists';
import { type Recording, recordingFixes, recordingPoints, recordings } from '../tracking.tables';

const { isUsable, ...FIX_COLUMNS } = getTableColumns(recordingFixes);

export async function findRecording(database: Database): Promise<Recording | null> {
  const [recording] = await database.select().from(recordings);
  return recording ?? null;
}

/** Does nothing while a recording is running. */
export async function insertRecording(transaction: Database, startedAtMs: number): Promise<void> {
  if (await findRecording(transaction)) return;
  await transaction.insert(recordings).values({ startedAtMs, progress: createProgress(startedAtMs) });
}

export async function deleteRecording(transaction: Database): Promise<void> {
  await transaction.delete(recordings);
  await transaction.delete(recordingFixes);
  await transaction.delete(recordingPoints);
}

/** Returns the fixes that were not stored before. */
export async function insertFixes(transaction: Database, fixes: Fix[]): Promise<Fix[]> {
  const newFixes: Fix[] = [];
  for (const rows of splitIntoBatches(fixes.map((fix) => ({ ...fix, isUsable: isUsableFix(fix) })))) {
    newFixes.push(
      ...(await transaction.insert(recordingFixes).values(rows).onConflictDoNothing().returning(FIX_COLUMNS)),
    );
  }
  return newFixes;
}

export function listFixes(database: Database): Promise<Fix[]> {
  return database.select(FIX_COLUMNS).from(recordingFixes);
}

export function listUsableFixesAfter(database: Database, afterMs: number): Promise<Fix[]> {
  const condition = and(eq(isUsable, true), gt(recordingFixes.timestampMs, afterMs));
  return database.select(FIX_COLUMNS).from(recordingFixes).where(condition).orderBy(recordingFixes.timestampMs);
}

/** Stores the progress, and replaces the settled points after `afterMs`. */
export async function saveProgress(
  transaction: Database,
  { progress, settledPoints }: ProgressUpdate,
  afterMs: number,
): Promise<void> {
  await transaction.update(recordings).set({ progress });
  await transaction.delete(recordingPoints).where(gt(recordingPoints.timestampMs, afterMs));
  for (const rows of splitIntoBatches(settledPoints)) {
    await transaction.insert(recordingPoints).values(rows).onConflictDoNothing();
  }
}

export async function listLatestPoints(database: Database, pointCount: number): Promise<TrackPoint[]> {
  const recording = await findRecording(database);
  const settledPoints = await database
    .select()
    .from(recordingPoints)
    .orderBy(desc(recordingPoints.timestampMs))
    .limit(pointCount);
  return [...settledPoints.reverse(), ...(recording?.progress.unsettledPoints ?? [])].slice(-pointCount);
}
