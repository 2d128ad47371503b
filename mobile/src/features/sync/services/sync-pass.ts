import { hasErrorCode } from '../../../api/api-error';
import type { Account } from '../../../session/account.types';
import { locateFavourites } from '../../favourites/services/locate-favourites.service';
import { pushQueuedDeliveries } from '../../reports/services/delivery.service';
import { syncTollPoints } from '../../suggestions/services/toll-point-sync.service';
import { geocodeTrips } from './geocoding.service';
import { pullChanges } from './pull.service';
import { pushQueue } from './push.service';
import { deleteObsoleteReceipts } from './receipt.service';
import { enqueueAllLocalData } from './resend.service';
import { uploadFiles } from './upload.service';

/** Reloads each track and receipt that a screen could not show while the phone was offline. */
function retryFailedDownloads({ queryClient }: Account): void {
  void queryClient.refetchQueries({ queryKey: ['download'], predicate: (query) => query.state.status === 'error' });
}

/** A failed push or pull ends the pass. Any other failed step fails the pass after the remaining steps have run. */
async function runSyncSteps(account: Account, renewToken: () => Promise<void>): Promise<void> {
  const errors: unknown[] = [];
  function deferError(error: unknown): void {
    errors.push(error);
  }

  await deleteObsoleteReceipts(account).catch(deferError);
  await pushQueue(account);
  await geocodeTrips(account).catch(deferError);
  // The new addresses are pushed before the pull, which would otherwise blank them until the next pass.
  await pushQueue(account);
  await uploadFiles(account).catch(deferError);
  await pushQueuedDeliveries(account).catch(deferError);
  await pullChanges(account);
  retryFailedDownloads(account);
  await syncTollPoints(account).catch(deferError);
  await locateFavourites(account).catch(deferError);
  await renewToken().catch(deferError);
  if (errors.length > 0) throw errors[0];
}

export async function runSyncPass(account: Account, renewToken: () => Promise<void>): Promise<void> {
  try {
    await runSyncSteps(account, renewToken);
  } catch (error) {
    if (!hasErrorCode(error, 'cursor_expired')) throw error;
    await enqueueAllLocalData(account);
    await runSyncSteps(account, renewToken);
  }
}
