import assert from 'node:assert';
import { toInstant } from '@veilogg/domain/format';
import type { Language } from '@veilogg/domain/records';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { type Executor, runTransaction } from '../../database/connection';
import { ProblemError } from '../../http/problem';
import { consumeRateLimit, resetRateLimit } from '../../rate-limits/rate-limit';
import { AUTH_LIMITS } from './auth-limits';
import type { SignIn } from './auth.schemas';
import { sessions, type User, users } from './auth.tables';
import { consumeCode, sendCode } from './code.service';
import { hashPassword, verifyPassword } from './passwords';
import { createSession, revokeUserSessions } from './session.service';

interface Credentials {
  email: string;
  password: string;
}

function createEmailTakenProblem(): ProblemError {
  return new ProblemError(409, 'email_taken', 'The e-mail address belongs to a verified account.');
}

function createCredentialsProblem(): ProblemError {
  return new ProblemError(401, 'invalid_credentials', 'The e-mail address or the password is wrong.');
}

/** Registering an unverified address again replaces its password and tokens, so that nobody can reserve an address. */
export async function registerUser(
  context: AppContext,
  { email, password }: Credentials,
  language?: Language,
): Promise<SignIn> {
  const { config, database } = context;
  const verifiedCount = await database.$count(users, and(eq(users.email, email), isNotNull(users.emailVerifiedAt)));
  if (verifiedCount > 0) throw createEmailTakenProblem();
  await sendCode(context, email, language);

  const row = { email, passwordHash: await hashPassword(password), createdAt: toInstant(Date.now()) };
  return runTransaction(database, async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values(row)
      .onConflictDoUpdate({ target: users.email, set: row, setWhere: isNull(users.emailVerifiedAt) })
      .returning();
    if (!user) throw createEmailTakenProblem();
    await revokeUserSessions(transaction, user.id);
    return createSession(transaction, config, user);
  });
}

export async function signInWithPassword(
  context: AppContext,
  { email, password }: Credentials,
  clientAddress: string,
): Promise<SignIn> {
  const { config, database } = context;
  const accountAndAddress = `${email} ${clientAddress}`;
  await consumeRateLimit(context, AUTH_LIMITS.passwordsPerAccountAndAddress, accountAndAddress);
  await consumeRateLimit(context, AUTH_LIMITS.passwordsPerAccount, email);

  const [user] = await database.select().from(users).where(eq(users.email, email));
  const isPasswordValid = await verifyPassword(user?.passwordHash ?? null, password);
  if (!user || !isPasswordValid) throw createCredentialsProblem();
  await resetRateLimit(context, AUTH_LIMITS.passwordsPerAccountAndAddress, accountAndAddress);
  await resetRateLimit(context, AUTH_LIMITS.passwordsPerAccount, email);

  return runTransaction(database, async (transaction) => {
    // The password may have been changed, and its sessions revoked, while it was being verified.
    const [lockedUser] = await transaction.select().from(users).where(eq(users.id, user.id)).for('share');
    if (lockedUser?.passwordHash !== user.passwordHash) throw createCredentialsProblem();
    return createSession(transaction, config, lockedUser);
  });
}

/** Keeps the password only if the session that chose it also has the code; otherwise a stranger may have chosen it. */
async function markEmailVerified(transaction: Executor, user: User, sessionId: string | undefined): Promise<User> {
  const userSessions = await transaction.select().from(sessions).where(eq(sessions.userId, user.id));
  const isRegistrant = userSessions.some((session) => session.id === sessionId);
  const changes = { emailVerifiedAt: toInstant(Date.now()), passwordHash: isRegistrant ? user.passwordHash : null };
  await transaction.update(users).set(changes).where(eq(users.id, user.id));
  await revokeUserSessions(transaction, user.id, sessionId);
  return { ...user, ...changes };
}

/** Creates the account if the address has none. `sessionId` is that of the caller's token, if it sent one. */
export async function signInWithCode(
  context: AppContext,
  { email, code }: { email: string; code: string },
  sessionId: string | undefined,
): Promise<SignIn> {
  if (!(await consumeCode(context, email, code))) {
    throw new ProblemError(400, 'invalid_code', 'The code is wrong, expired, used, or out of attempts.');
  }
  await resetRateLimit(context, AUTH_LIMITS.codesPerAccount, email);

  const now = toInstant(Date.now());
  return runTransaction(context.database, async (transaction) => {
    // The update changes nothing; it locks and returns an existing row.
    const [user] = await transaction
      .insert(users)
      .values({ email, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    assert(user, 'An unconditional upsert returns its row.');
    const verifiedUser = user.emailVerifiedAt === null ? await markEmailVerified(transaction, user, sessionId) : user;
    return createSession(transaction, context.config, verifiedUser, now);
  });
}
