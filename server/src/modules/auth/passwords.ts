import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in whether å is one code point or two. */
function normalisePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Uses the library's defaults: Argon2id with 19 MiB and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalisePassword(password));
}

/** Takes equally long without `passwordHash`, so that the duration does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, normalisePassword(password));
  await hashPassword(password);
  return false;
}
