import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { AppContext } from '../context';
import { ProblemError } from '../http/problem';
import { computeKeyedHash } from '../keyed-hash';
import { rateLimits } from './rate-limit.tables';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** A limiter holds no state: the counts are in PostgreSQL, where all instances share them. */
function createLimiter({ database }: AppContext, { name, maxCount, windowMs }: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowMs / 1000,
  });
}

/** Adds `count` for `subject`, and throws a 429 problem above the limit. Call it outside any transaction. */
export async function consumeRateLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
  count = 1,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(computeKeyedHash(context.config, limit.name, subject), count);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    const detail = `The limit ${limit.name} of ${limit.maxCount} is reached. Retry in ${retryAfterSeconds} s.`;
    throw new ProblemError(429, 'rate_limited', detail, { retryAfterSeconds });
  }
}

export async function resetRateLimit(context: AppContext, limit: RateLimit, subject: string): Promise<void> {
  await createLimiter(context, limit).delete(computeKeyedHash(context.config, limit.name, subject));
}
