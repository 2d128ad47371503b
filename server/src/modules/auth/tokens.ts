import type { Instant } from '@veilogg/domain/records';
import type { Request } from 'express';
import { errors, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import type { Config } from '../../config';

const ALGORITHM = 'HS256';

interface TokenSubject {
  userId: string;
  sessionId: string;
}

export interface TokenClaims extends TokenSubject {
  isExpired: boolean;
}

function getSigningKey({ JWT_SECRET }: Config): Uint8Array {
  return new TextEncoder().encode(JWT_SECRET);
}

function toClaims({ sub, sid }: JWTPayload, isExpired: boolean): TokenClaims | undefined {
  return sub !== undefined && typeof sid === 'string' ? { userId: sub, sessionId: sid, isExpired } : undefined;
}

export function signToken(config: Config, { userId, sessionId }: TokenSubject, expiresAt: Instant): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setIssuedAt()
    .setExpirationTime(new Date(expiresAt))
    .sign(getSigningKey(config));
}

/** Returns undefined unless the request has a bearer token with a valid signature. */
export async function readTokenClaims(config: Config, request: Request): Promise<TokenClaims | undefined> {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (token === undefined) return undefined;
  try {
    const { payload } = await jwtVerify(token, getSigningKey(config), { algorithms: [ALGORITHM] });
    return toClaims(payload, false);
  } catch (error) {
    // jose checks the signature before the expiry.
    if (error instanceof errors.JWTExpired) return toClaims(error.payload, true);
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
