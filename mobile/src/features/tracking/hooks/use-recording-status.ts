import type { Progress } from '@veilogg/domain/track';
import { useStore } from 'zustand';
import { usePreference } from '../../../preferences/use-preference';
import { useAccount } from '../../../providers/account-context';
import { findAccessBlocker } from '../services/location-access';
import { getRecorderState } from '../services/recorder-state';
import { getRecordingStatus, type RecordingStatus } from '../services/recording-status';
import { useLocationAccess } from './use-location-access';

export function useRecordingStatus(progress: Progress, nowMs: number): RecordingStatus {
  const { faults } = getRecorderState(useAccount());
  const { data: access } = useLocationAccess();
  const [hasAutoPause] = usePreference('autoPause');
  return getRecordingStatus({
    progress,
    nowMs,
    hasAutoPause,
    isAccessBlocked: access !== undefined && findAccessBlocker(access) !== null,
    hasUnsavedFixes: useStore(faults, (state) => state.unsavedFixes.length > 0),
    haveUpdatesFailed: useStore(faults, (state) => state.haveUpdatesFailed),
  });
}
