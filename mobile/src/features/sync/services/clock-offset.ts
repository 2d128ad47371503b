import type { Instant } from '@veilogg/domain/records';
import { computeClockOffsetMs } from '@veilogg/domain/sync';
import { ApiError } from '../../../api/api-error';
import type { Account } from '../../../session/account.types';

/** Call as soon as the response arrives. JSON without a valid `serverTime` is not from our server. */
export function measureClockOffsetMs(account: Account, response: { serverTime: Instant }): number {
  const clockOffsetMs = computeClockOffsetMs(response.serverTime, account.services.clock.getNowMs());
  if (Number.isNaN(clockOffsetMs)) throw new ApiError('unexpected_response', 200);
  return clockOffsetMs;
}
