import {
  advanceProgress,
  createProgress,
  type Fix,
  isFixInRecording,
  isProgressOutdated,
  isUsableFix,
  type Progress,
} from '@veilogg/domain/track';
import type { Database } from '../../../database/database';
import type { Account } from '../../../session/account.types';
import type { Recording } from '../tracking.tables';
import { getRecorderState } from './recorder-state';
import { insertFixes, listUsableFixesAfter, saveProgress } from './recording.queries';

async function updateProgress(
  transaction: Database,
  { startedAtMs, progress }: Recording,
  newFixes: Fix[],
): Promise<Progress> {
  const hasLateFix = newFixes.some((fix) => fix.timestampMs <= (progress.checkpoint?.untilMs ?? 0));
  if (!hasLateFix && !newFixes.some((fix) => isProgressOutdated(progress, fix))) return progress;

  // A fix from before the checkpoint invalidates it.
  const previous = hasLateFix ? createProgress(startedAtMs) : progress;
  const afterMs = previous.checkpoint?.untilMs ?? 0;
  const update = advanceProgress(previous, await listUsableFixesAfter(transaction, afterMs), startedAtMs);
  await saveProgress(transaction, update, afterMs);
  return update.progress;
}

/** Stores `fixes` with the resulting progress. If the write fails, it rejects and keeps the fixes for the next call. */
export async function storeFixes(account: Account, recording: Recording, fixes: Fix[]): Promise<Progress> {
  const { faults } = getRecorderState(account);
  const nowMs = account.services.clock.getNowMs();
  const { unsavedFixes } = faults.getState();
  const pendingFixes = [...unsavedFixes, ...fixes.filter((fix) => isFixInRecording(fix, recording.startedAtMs, nowMs))];
  try {
    const progress = await account.database.write(async (transaction) => {
      const newFixes = await insertFixes(transaction, pendingFixes);
      return updateProgress(transaction, recording, newFixes.filter(isUsableFix));
    });
    faults.setState({ unsavedFixes: [] });
    return progress;
  } catch (error) {
    faults.setState({ unsavedFixes: pendingFixes });
    throw error;
  }
}
