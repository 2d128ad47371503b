import { DAY_MS, toInstant } from '@veilogg/domain/format';
import { lt } from 'drizzle-orm';
import type { Executor } from './database/connection';
import { sessions, signInCodes } from './modules/auth/auth.tables';
import { storedMutations } from './modules/sync/sync.tables';
import { rateLimits } from './rate-limits/rate-limit.tables';

/** A retry that comes later is decided by its stamp, like any edit. */
const MUTATION_ID_RETENTION_MS = 90 * DAY_MS;

/** Safe to run on several instances at once. */
export async function deleteExpiredRows(executor: Executor, nowMs = Date.now()): Promise<void> {
  const now = toInstant(nowMs);
  const retentionStart = toInstant(nowMs - MUTATION_ID_RETENTION_MS);
  await executor.delete(sessions).where(lt(sessions.expiresAt, now));
  await executor.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await executor.delete(rateLimits).where(lt(rateLimits.expire, nowMs));
  await executor.delete(storedMutations).where(lt(storedMutations.storedAt, retentionStart));
}
