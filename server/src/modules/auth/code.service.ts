import { randomInt } from 'node:crypto';
import { MINUTE_MS, toInstant } from '@veilogg/domain/format';
import type { Language } from '@veilogg/domain/records';
import { and, eq, gt, lt, type SQL, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import type { AppContext } from '../../context';
import type { Executor } from '../../database/connection';
import { ProblemError } from '../../http/problem';
import { computeKeyedHash } from '../../keyed-hash';
import { consumeRateLimit } from '../../rate-limits/rate-limit';
import { AUTH_LIMITS } from './auth-limits';
import { signInCodes } from './auth.tables';
import { CODE_LIFETIME_MINUTES, composeCodeMail } from './code-mail';

const MAX_ATTEMPT_COUNT = 5;

function hashEmail(config: Config, email: string): string {
  return computeKeyedHash(config, 'code_email', email);
}

function hashCode(config: Config, email: string, code: string): string {
  return computeKeyedHash(config, 'code', `${email}:${code}`);
}

function matchEmail(config: Config, email: string): SQL {
  return eq(signInCodes.emailHash, hashEmail(config, email));
}

/** Replaces the address's code and mails the new one. It does the same whether or not an account exists. */
export async function sendCode(context: AppContext, email: string, language: Language = 'nb'): Promise<void> {
  const { config, database, mailer } = context;
  await consumeRateLimit(context, AUTH_LIMITS.codesPerAccount, email);
  await consumeRateLimit(context, AUTH_LIMITS.dailyCodesPerAccount, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = {
    emailHash: hashEmail(config, email),
    codeHash: hashCode(config, email, code),
    attemptCount: 0,
    expiresAt: toInstant(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.emailHash, set: row });

  try {
    await mailer.sendMail({ to: email, ...composeCodeMail(code, language) });
  } catch (error) {
    throw new ProblemError(502, 'mail_failed', 'The SMTP server did not accept the mail.', { cause: error });
  }
}

/** Returns true at most once per code. The attempt is counted first, so that concurrent guesses gain nothing. */
export async function consumeCode({ config, database }: AppContext, email: string, code: string): Promise<boolean> {
  const isUsable = and(
    lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
    gt(signInCodes.expiresAt, toInstant(Date.now())),
  );
  const attempt = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(matchEmail(config, email), isUsable));
  if (attempt.rowCount === 0) return false;

  const deletion = await database
    .delete(signInCodes)
    .where(and(matchEmail(config, email), eq(signInCodes.codeHash, hashCode(config, email, code))));
  return deletion.rowCount === 1;
}

export async function deleteCode(executor: Executor, config: Config, email: string): Promise<void> {
  await executor.delete(signInCodes).where(matchEmail(config, email));
}
