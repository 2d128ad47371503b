import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@veilogg/domain/format';
import { ApiError } from '../../../api/api-error';

const FIRST_DELAY_MS = 4 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;
const MAX_RETRY_AFTER_MS = HOUR_MS;

/** Doubles with each failure. Half of it is random, so that phones do not all return at once after an outage. */
export function computeRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  const retryAfterMs = error instanceof ApiError ? Math.min(error.retryAfterMs, MAX_RETRY_AFTER_MS) : 0;
  return retryAfterMs + (backoffMs * (1 + Math.random())) / 2;
}
