import { DAY_MS, MINUTE_MS } from '@veilogg/domain/format';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type { AppContext } from '../../context';
import { consumeRateLimit, type RateLimit } from '../../rate-limits/rate-limit';

const WINDOW_MS = 15 * MINUTE_MS;

export const AUTH_LIMITS = {
  /** Lower than `passwordsPerAccount`, so that guessing from one address does not lock the owner out. */
  passwordsPerAccountAndAddress: { name: 'passwords_per_account_and_address', maxCount: 10, windowMs: WINDOW_MS },
  passwordsPerAccount: { name: 'passwords_per_account', maxCount: 30, windowMs: WINDOW_MS },
  codesPerAccount: { name: 'codes_per_account', maxCount: 5, windowMs: WINDOW_MS },
  dailyCodesPerAccount: { name: 'daily_codes_per_account', maxCount: 15, windowMs: DAY_MS },
} satisfies Record<string, RateLimit>;

/** Returns an IPv4 address, or the /64 prefix of an IPv6 address, because one subscriber has the whole prefix. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** One limit that all public authentication routes share. */
export function consumeAddressLimit(context: AppContext, request: Request): Promise<void> {
  const maxCount = context.config.AUTH_REQUESTS_PER_ADDRESS;
  const limit = { name: 'auth_requests_per_address', maxCount, windowMs: WINDOW_MS };
  return consumeRateLimit(context, limit, getClientAddress(request));
}
