import { toOsloDate } from '@veilogg/domain/format';
import { getNow } from '../../../platform/clock/get-now';
import { getAccountDirectory } from '../../../session/account-paths';
import type { Account } from '../../../session/account.types';
import { endSession } from '../../../session/end-session';
import type { Session } from '../../../session/session.types';

/** Syncs first, so that the archive holds this phone's changes. Years of receipts do not fit in memory, so it is streamed. */
export async function exportAllData(account: Account): Promise<void> {
  const { clock, downloads, files, sharing } = account.services;
  await account.sync.run();

  const exportDirectory = `${getAccountDirectory(account)}/export`;
  const path = `${exportDirectory}/veilogg-${toOsloDate(getNow(clock))}.zip`;
  files.deleteDirectory(exportDirectory);
  const { url, headers } = await account.api.describeDownload('/export');
  await downloads.downloadFile(url, path, headers);
  await sharing.shareFile(files.getUri(path), 'application/zip');
}

/** The phone's copy is erased only after the server has deleted the account. */
export async function deleteAccount(session: Session, account: Account): Promise<void> {
  await account.api.requestNoContent('delete', '/account');
  await session.mutex.runExclusive(() => endSession(session, account, 'deleted'));
}
