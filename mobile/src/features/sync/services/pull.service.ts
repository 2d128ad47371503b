import type { PullPage } from '@veilogg/domain/sync';
import { refreshQueries } from '../../../database/refresh-queries';
import { rollBackUnconfirmedChanges, storeServerVersions } from '../../../database/server-versions';
import { getSyncState, updateSyncState } from '../../../database/sync-state.queries';
import { getNow } from '../../../platform/clock/get-now';
import type { Account } from '../../../session/account.types';
import { measureClockOffsetMs } from './clock-offset';
import { storeRates } from './rate.queries';

/** The cursor is written with the page, so an interrupted pull resumes after its last stored page. */
async function storePage(account: Account, page: PullPage): Promise<void> {
  const clockOffsetMs = measureClockOffsetMs(account, page);
  const hasRateChanged = await account.database.write(async (transaction) => {
    await storeServerVersions(transaction, page.changes);
    await updateSyncState(transaction, { cursor: page.cursor, clockOffsetMs });
    return storeRates(transaction, page.rates);
  });
  if (hasRateChanged || page.changes.length > 0) refreshQueries(account);
}

function reportRestoreProgress({ sync }: Account, { changes, remainingCount }: PullPage): void {
  const { lastSyncedAt, restoreProgress } = sync.status.getState();
  if (lastSyncedAt !== null) return;
  sync.status.setState({
    restoreProgress: { pulledCount: restoreProgress.pulledCount + changes.length, remainingCount },
  });
}

async function finishPull(account: Account): Promise<void> {
  const lastSyncedAt = getNow(account.services.clock);
  const hasRolledBack = await account.database.write(async (transaction) => {
    await updateSyncState(transaction, { lastSyncedAt });
    return rollBackUnconfirmedChanges(transaction);
  });
  if (hasRolledBack) refreshQueries(account);
  account.sync.status.setState({ lastSyncedAt });
}

export async function pullChanges(account: Account): Promise<void> {
  let page: PullPage;
  do {
    const { cursor } = await account.database.read(getSyncState);
    page = await account.api.requestJson('get', '/sync/pull', { query: { since: cursor ?? undefined } });
    await storePage(account, page);
    reportRestoreProgress(account, page);
  } while (page.remainingCount > 0);
  await finishPull(account);
}
