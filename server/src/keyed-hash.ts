import { createHmac } from 'node:crypto';
import type { Config } from './config';

/** Hashes a guessable value, such as a code or an address, so that a copy of the database does not reveal it. */
export function computeKeyedHash({ JWT_SECRET }: Config, purpose: string, value: string): string {
  return createHmac('sha256', JWT_SECRET).update(`${purpose}:${value}`).digest('hex');
}
