import type { RateTables } from '@veilogg/domain/allowance';
import type { Favourite, Profile, Recipient, Vehicle } from '@veilogg/domain/records';
import { api, fileApi, readBody } from '../../../api/client';
import type { components } from '../../../api/generated/schema';
import { queryClient } from '../../../api/query-client';
import { getToday, setServerTime } from '../../../api/server-clock';
import { clearToken } from '../../../api/session';
import { saveFile } from '../../../platform/save-file';
import { renewTokenIfDue } from '../../auth/services/auth.service';

export type User = components['schemas']['Account'];

/** The records that do not belong to a period. */
export interface AccountRecords {
  profile: Profile | null;
  vehicles: Vehicle[];
  recipients: Recipient[];
  favourites: Favourite[];
  rateTables: RateTables;
}

async function fetchAccountRecords(): Promise<AccountRecords> {
  const { serverTime, rates, agreedRates, ...records } = await readBody(api.GET('/account/records'));
  setServerTime(serverTime);
  return { ...records, rateTables: { rates, agreedRates } };
}

/** `records` is null until the e-mail address is verified. */
export async function fetchAccount(): Promise<{ user: User; records: AccountRecords | null }> {
  await renewTokenIfDue();
  const user = await readBody(api.GET('/account'));
  return { user, records: user.isEmailVerified ? await fetchAccountRecords() : null };
}

export async function setPassword(password: string, currentPassword: string): Promise<void> {
  await api.PUT('/account/password', { body: { password, currentPassword: currentPassword || undefined } });
  await queryClient.invalidateQueries();
}

export async function downloadExport(): Promise<void> {
  saveFile(await readBody(fileApi.GET('/export', { parseAs: 'blob' })), `veilogg-${getToday()}.zip`);
}

export async function deleteAccount(): Promise<void> {
  await api.DELETE('/account');
  clearToken();
}
