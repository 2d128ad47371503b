import { MINUTE_MS } from '@veilogg/domain/format';
import type { Progress } from '@veilogg/domain/track';

const MAX_FIX_AGE_MS = MINUTE_MS;

export type RecordingStatus =
  | { kind: 'recording' | 'searching' }
  | { kind: 'paused'; pausedAtMs: number }
  | { kind: 'noSignal'; fixAgeMinutes: number }
  | { kind: 'interrupted'; cause: 'write' | 'access' | 'updates' };

interface StatusInput {
  progress: Progress;
  nowMs: number;
  hasAutoPause: boolean;
  isAccessBlocked: boolean;
  hasUnsavedFixes: boolean;
  haveUpdatesFailed: boolean;
}

/** The status is `recording` only while fixes arrive and are stored. */
export function getRecordingStatus(input: StatusInput): RecordingStatus {
  const { lastFix, pausedAtMs } = input.progress;
  if (input.hasUnsavedFixes) return { kind: 'interrupted', cause: 'write' };
  if (input.isAccessBlocked) return { kind: 'interrupted', cause: 'access' };
  if (input.haveUpdatesFailed) return { kind: 'interrupted', cause: 'updates' };
  if (pausedAtMs !== null && input.hasAutoPause) return { kind: 'paused', pausedAtMs };
  if (!lastFix) return { kind: 'searching' };

  const fixAgeMs = input.nowMs - lastFix.timestampMs;
  return fixAgeMs > MAX_FIX_AGE_MS
    ? { kind: 'noSignal', fixAgeMinutes: Math.floor(fixAgeMs / MINUTE_MS) }
    : { kind: 'recording' };
}
