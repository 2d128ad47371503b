import type { Report } from '@veilogg/domain/records';
import * as fc from 'fast-check';
import { hasErrorCode, isConnectionError } from '../../mobile/src/api/api-error';
import { mailThroughServer } from '../../mobile/src/features/reports/services/delivery.service';
import { ReportError } from '../../mobile/src/features/reports/services/report-error';
import { loseReply } from '../fakes/faulty-backend';
import { generateClaim, generateCorrection } from './report-actions';
import type { SimulatedDevice } from './simulated-device';
import { addExpense, cutAtIndex, listTrips, mergeWithNext } from './trip-actions';

export interface ClaimEdit {
  action: 'split' | 'trim' | 'merge' | 'addExpense' | 'mailClaim' | 'mailCorrection';
  /** Selects, modulo their count, one of the trips that the device has. */
  tripIndex: number;
  cutIndex: number;
  isSendReplyLost: boolean;
}

/** What the driver did on purpose, on any device. */
export interface DriverHistory {
  trimmedRanges: { fromMs: number; toMs: number }[];
  expenseIds: string[];
}

export const claimEditArbitrary: fc.Arbitrary<ClaimEdit> = fc.record({
  action: fc.constantFrom(
    'split',
    'split',
    'trim',
    'merge',
    'merge',
    'addExpense',
    'mailClaim',
    'mailClaim',
    'mailCorrection',
  ),
  tripIndex: fc.nat(3),
  cutIndex: fc.nat(60),
  isSendReplyLost: fc.boolean(),
});

/** A track that is not uploaded yet, and a report that the server refuses. */
const REFUSAL_CODES = ['not_found', 'report_stale', 'trips_already_claimed'];

async function mailReport(
  device: SimulatedDevice,
  report: Report | null,
  { isSendReplyLost }: ClaimEdit,
): Promise<void> {
  // Sending waits for the running sync pass, which is waiting for this edit.
  if (!report || device.account.sync.status.getState().isSyncing) return;
  if (isSendReplyLost) device.backend.setFault('/send', loseReply);
  await mailThroughServer(device.account, report).finally(device.backend.clearFaults);
}

async function runAction(history: DriverHistory, device: SimulatedDevice, edit: ClaimEdit): Promise<unknown> {
  const { account } = device;
  const trips = await listTrips(account);
  const trip = trips[edit.tripIndex % trips.length];
  if (!trip) return;

  switch (edit.action) {
    case 'split':
      return cutAtIndex(account, trip, 'split', edit.cutIndex);
    case 'trim': {
      const fromMs = await cutAtIndex(account, trip, 'trim', edit.cutIndex);
      return fromMs !== null && history.trimmedRanges.push({ fromMs, toMs: Date.parse(trip.endedAt) });
    }
    case 'merge':
      return mergeWithNext(account, trip);
    case 'addExpense':
      return history.expenseIds.push(await addExpense(account, trip));
    case 'mailClaim':
      return mailReport(device, await generateClaim(account, edit.tripIndex + 1), edit);
    case 'mailCorrection':
      return mailReport(device, await generateCorrection(account), edit);
  }
}

/** Ignores the failures that the app shows to the driver as a message. */
export async function applyClaimEdit(history: DriverHistory, device: SimulatedDevice, edit: ClaimEdit): Promise<void> {
  try {
    await runAction(history, device, edit);
  } catch (error) {
    const isRefusal = error instanceof ReportError || REFUSAL_CODES.some((code) => hasErrorCode(error, code));
    if (!isRefusal && !isConnectionError(error)) throw error;
  }
}
