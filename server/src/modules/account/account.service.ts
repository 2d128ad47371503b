import { MINUTE_MS } from '@veilogg/domain/format';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction } from '../../database/connection';
import { ProblemError } from '../../http/problem';
import { consumeRateLimit } from '../../rate-limits/rate-limit';
import { AUTH_LIMITS } from '../auth/auth-limits';
import { sessions, users } from '../auth/auth.tables';
import { deleteCode } from '../auth/code.service';
import { recordAccountDeletion } from '../auth/deleted-accounts';
import { hashPassword, verifyPassword } from '../auth/passwords';
import { revokeUserSessions, type Session } from '../auth/session.service';
import { withAccountLock } from '../records/write-records';

/** How long after a sign-in by code the password can be reset without the current one. */
const RESET_WINDOW_MS = 15 * MINUTE_MS;

interface PasswordChange {
  password: string;
  currentPassword?: string;
}

function isCurrentPasswordRequired({ account, codeVerifiedAt }: Session): boolean {
  const isReset = codeVerifiedAt !== null && Date.now() - Date.parse(codeVerifiedAt) < RESET_WINDOW_MS;
  return account.hasPassword && !isReset;
}

async function assertCurrentPassword(context: AppContext, { account }: Session, currentPassword = ''): Promise<void> {
  await consumeRateLimit(context, AUTH_LIMITS.passwordsPerAccount, account.email);
  const [user] = await context.database.select().from(users).where(eq(users.id, account.id));
  if (!(await verifyPassword(user?.passwordHash ?? null, currentPassword))) {
    throw new ProblemError(403, 'wrong_password', 'currentPassword is missing or wrong.');
  }
}

/** Also signs out every other device. */
export async function changePassword(context: AppContext, session: Session, change: PasswordChange): Promise<void> {
  const { userId, sessionId } = session;
  if (isCurrentPasswordRequired(session)) await assertCurrentPassword(context, session, change.currentPassword);
  const passwordHash = await hashPassword(change.password);

  await withAccountLock(context.database, userId, async (transaction) => {
    const { rowCount } = await transaction
      .update(sessions)
      .set({ codeVerifiedAt: null })
      .where(eq(sessions.id, sessionId));
    if (rowCount === 0) throw new ProblemError(401, 'invalid_token', 'The token was revoked during the request.');
    await transaction.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await revokeUserSessions(transaction, userId, sessionId);
  });
}

/** The foreign keys remove every record, file and session in the same statement. */
export function deleteAccount({ config, database }: AppContext, { account }: Session): Promise<void> {
  return runTransaction(database, async (transaction) => {
    await transaction.delete(users).where(eq(users.id, account.id));
    await deleteCode(transaction, config, account.email);
    await recordAccountDeletion(transaction, account.id);
  });
}
