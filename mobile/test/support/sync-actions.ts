import { tagRecords, type Trip } from '@veilogg/domain/records';
import { ApiError } from '../../src/api/api-error';
import { commitChanges } from '../../src/database/commit-changes';
import { getQueueSummary, type QueueSummary } from '../../src/features/sync/services/queue-summary.queries';
import type { TestPhone } from './test-phone';

export function saveTrips(phone: TestPhone, ...trips: Trip[]): Promise<void> {
  return commitChanges(phone.account, { upserts: tagRecords('trip', trips) });
}

export function readQueue(phone: TestPhone): Promise<QueueSummary> {
  return phone.account.database.read(getQueueSummary);
}

export function syncUntilFailure(phone: TestPhone): Promise<void> {
  return expect(phone.account.sync.run()).rejects.toBeInstanceOf(ApiError);
}
