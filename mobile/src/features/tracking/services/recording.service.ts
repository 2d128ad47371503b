import { type Fix, isRecordingExpired, type Progress } from '@veilogg/domain/track';
import { refreshQueries } from '../../../database/refresh-queries';
import type { Account } from '../../../session/account.types';
import type { Recording } from '../tracking.tables';
import { commitDraftTrips } from './draft-trips.service';
import { startLocationUpdates, stopLocationUpdates } from './location-updates.service';
import { getPauseNotificationTimeMs, schedulePauseNotification } from './pause-notification.service';
import { getRecorderState, RECORDING_QUERY_KEY } from './recorder-state';
import { findRecording, insertRecording } from './recording.queries';
import { storeFixes } from './store-fixes.service';

/** The ids of the draft trips that an operation created, oldest first. Empty unless it ended the recording. */
type DraftTripIds = string[];

/** Runs one operation at a time on the running recording. Without one, it stops any location updates that still run. */
function runWithRecording(
  account: Account,
  operation: (recording: Recording) => Promise<DraftTripIds>,
): Promise<DraftTripIds> {
  return getRecorderState(account).mutex.runExclusive(async () => {
    const recording = await account.database.read(findRecording);
    if (recording) return operation(recording);
    await stopLocationUpdates(account);
    return [];
  });
}

async function hasExpired(account: Account, progress: Progress, atMs: number): Promise<boolean> {
  return isRecordingExpired(progress, atMs) && (await account.preferences.read()).autoPause;
}

async function finishRecording(account: Account, recording: Recording, finalFixes: Fix[] = []): Promise<DraftTripIds> {
  await storeFixes(account, recording, finalFixes);
  const tripIds = await commitDraftTrips(account, recording);
  await stopLocationUpdates(account);
  return tripIds;
}

/** Restarts the updates of a running recording, which a kill, a reboot or a revoked permission may have ended. */
export function resumeRecording(account: Account): Promise<DraftTripIds> {
  return runWithRecording(account, async (recording) => {
    if (await hasExpired(account, recording.progress, account.services.clock.getNowMs())) {
      return finishRecording(account, recording);
    }
    await startLocationUpdates(account);
    await schedulePauseNotification(account, recording.progress);
    refreshQueries(account, RECORDING_QUERY_KEY);
    return [];
  });
}

/** Calling it while a recording is running continues that recording. */
export async function startRecording(account: Account): Promise<void> {
  const startedAtMs = account.services.clock.getNowMs();
  await getRecorderState(account).mutex.runExclusive(() =>
    account.database.write((transaction) => insertRecording(transaction, startedAtMs)),
  );
  const expiredTripIds = await resumeRecording(account);
  // The recording that was running had expired and is now a draft, so the new one is yet to begin.
  if (expiredTripIds.length > 0) await startRecording(account);
}

export function stopRecording(account: Account): Promise<DraftTripIds> {
  return runWithRecording(account, async (recording) => {
    // Android discards the batches that are pending at Stop. The call rejects once the permission is revoked.
    const finalFix = await account.services.location.getLatestFix().catch(() => null);
    return finishRecording(account, recording, finalFix ? [finalFix] : []);
  });
}

export function recordFixes(account: Account, fixes: Fix[]): Promise<DraftTripIds> {
  return runWithRecording(account, async (recording) => {
    const nowMs = account.services.clock.getNowMs();
    const earliestMs = fixes.reduce((minMs, fix) => Math.min(minMs, fix.timestampMs), nowMs);
    if (await hasExpired(account, recording.progress, earliestMs)) return finishRecording(account, recording);

    const progress = await storeFixes(account, recording, fixes);
    if (await hasExpired(account, progress, nowMs)) return finishRecording(account, { ...recording, progress });
    if (getPauseNotificationTimeMs(progress) > getPauseNotificationTimeMs(recording.progress)) {
      await schedulePauseNotification(account, progress);
    }
    // With the screen locked, drawing the map and looking up the place would only drain the battery.
    if (account.services.appState.isInForeground()) refreshQueries(account, RECORDING_QUERY_KEY);
    return [];
  });
}
