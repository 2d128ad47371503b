import { useMonthlyReminder } from '../hooks/use-monthly-reminder';
import { useRecordingRecovery } from '../hooks/use-recording-recovery';
import { useSignOutCleanup } from '../hooks/use-sign-out-cleanup';
import { useTripCommands } from '../hooks/use-trip-commands';

/** Runs whichever screen is open. Mount it once, inside the root stack, while signed in. */
export function TrackingEffects(): null {
  useRecordingRecovery();
  useTripCommands();
  useMonthlyReminder();
  useSignOutCleanup();
  return null;
}
