import { screen } from '@testing-library/react-native';
import type { Trip } from '@veilogg/domain/records';
import { Drive, type DriveOptions } from '@veilogg/domain/test/drives';
import type { Fix, Progress } from '@veilogg/domain/track';
import { findRecording } from '../../src/features/tracking/services/recording.queries';
import { startRecording, stopRecording } from '../../src/features/tracking/services/recording.service';
import { pressButton } from './actions';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './test-phone';

/** Returns a drive that starts at the phone's current time, with a fix every 10 s. */
export function createDrive(phone: TestPhone, options?: DriveOptions): Drive {
  return new Drive({ startMs: phone.services.clock.getNowMs(), intervalS: 10, ...options });
}

/** Delivers one fix per batch, so that the clock passes through the time of each. */
export async function deliverEachFix(phone: TestPhone, fixes: Fix[]): Promise<void> {
  for (const fix of fixes) await phone.services.location.deliverFixes([fix]);
}

export async function startTestRecording(options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = await createTestPhone(options);
  await startRecording(phone.account);
  return phone;
}

/** Returns the account's trips. */
export async function stopTestRecording(phone: TestPhone): Promise<Trip[]> {
  await stopRecording(phone.account);
  return phone.listRecords('trip');
}

export async function readProgress(phone: TestPhone): Promise<Progress | null> {
  const recording = await phone.account.database.read(findRecording);
  return recording?.progress ?? null;
}

export async function pressStart(): Promise<void> {
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Stop', disabled: false });
}

/** Resolves when Trip detail is shown. */
export async function pressStop(): Promise<void> {
  await pressButton('Stop');
  await screen.findByLabelText('Purpose');
}
