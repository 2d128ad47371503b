import { DAY_MS, MINUTE_MS } from '@veilogg/domain/format';
import type { RateLimit } from './rate-limit';

/** Returns an account's limits for one route. Each route has its own, so that tracks and receipts never block a push. */
export function getUploadLimits(operationId: string): Record<'requests' | 'kilobytes', RateLimit> {
  return {
    requests: { name: `${operationId}_requests`, maxCount: 3000, windowMs: 15 * MINUTE_MS },
    kilobytes: { name: `${operationId}_kilobytes`, maxCount: 500_000, windowMs: DAY_MS },
  };
}
