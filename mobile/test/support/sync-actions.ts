import { tagRecords, type Trip } from '@veilogg/domain/records';
import { buildTrip } from '@veilogg/domain/test/builders';
import { dropRequest } from '../../../dev/fakes/faulty-backend';
import { ApiError } from '../../src/api/api-error';
import { commitChanges } from '../../src/database/commit-changes';
import { getQueueSummary, type QueueSummary } from '../../src/features/sync/services/queue-summary.queries';
import { createTestPhone, type TestPhone } from './test-phone';

export function saveTrips(phone: TestPhone, ...trips: Trip[]): Promise<void> {
  return commitChanges(phone.account, { upserts: tagRecords('trip', trips) });
}

export function readQueue(phone: TestPhone): Promise<QueueSummary> {
  return phone.account.database.read(getQueueSummary);
}

export function syncUntilFailure(phone: TestPhone): Promise<void> {
  return expect(phone.account.sync.run()).rejects.toBeInstanceOf(ApiError);
}

/** Signs a new phone in to an account of 700 records, and drops every pull after the first page of 500. */
export async function interruptRestore(): Promise<TestPhone> {
  const phone = await createTestPhone({
    isSignedIn: false,
    records: { trip: Array.from({ length: 697 }, () => buildTrip()) },
  });
  phone.backend.setFault('/sync/pull', (config, forward) =>
    config.params.since ? dropRequest(config, forward) : forward(config),
  );
  await expect(phone.signIn()).rejects.toThrow('unreachable');
  return phone;
}
