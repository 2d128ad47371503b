import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';

/** Every table of account data refers to this one, directly or not, with ON DELETE CASCADE. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text(),
  emailVerifiedAt: instant(),
  createdAt: instant().notNull(),
  /** The number of the account's latest change. It is the source of the pull cursor. */
  changeCounter: bigint({ mode: 'number' }).notNull().default(0),
  /** The first part of each cursor. Restoring a backup replaces it, which expires the cursors that clients hold. */
  syncEpoch: uuid().notNull().defaultRandom(),
});

export type User = typeof users.$inferSelect;

/** A token is valid only while its session row exists. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null for a sign-in by password, and once the session has set a password. */
    codeVerifiedAt: instant(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
});

/**
 * Distinguishes a deleted account from one that a restored backup lacks. A phone erases its copy for the first,
 * and holds the only copy of the second.
 */
export const deletedAccounts = pgTable('deleted_accounts', {
  userIdHash: text().primaryKey(),
});
