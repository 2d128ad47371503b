import { openRecordingAccount } from '../../../session/open-account';
import type { Session } from '../../../session/session.types';
import { recordFixes } from './recording.service';

/** Call while the entry module loads: the phone may deliver fixes to a process with no screen and no token. */
export function registerRecordingTask(session: Session): void {
  const { location } = session.services;
  location.setFixHandler(async (fixes) => {
    const account = await openRecordingAccount(session);
    await (account ? recordFixes(account, fixes) : location.stopUpdates());
  });
}
