import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection';
import { ProblemError } from '../../http/problem';
import { deletedAccounts } from './auth.tables';

function hashUserId(userId: string): string {
  return createHash('sha256').update(userId).digest('hex');
}

export async function recordAccountDeletion(executor: Executor, userId: string): Promise<void> {
  await executor
    .insert(deletedAccounts)
    .values({ userIdHash: hashUserId(userId) })
    .onConflictDoNothing();
}

export function createAccountDeletedProblem(): ProblemError {
  return new ProblemError(401, 'account_deleted', 'The account of the token is deleted.');
}

export async function assertAccountNotDeleted(executor: Executor, userId: string): Promise<void> {
  const rowCount = await executor.$count(deletedAccounts, eq(deletedAccounts.userIdHash, hashUserId(userId)));
  if (rowCount > 0) throw createAccountDeletedProblem();
}
