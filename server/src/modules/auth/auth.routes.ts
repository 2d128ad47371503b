import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import { consumeAddressLimit, getClientAddress } from './auth-limits';
import {
  codeSchema,
  emailSchema,
  languageSchema,
  newPasswordSchema,
  passwordSchema,
  signInSchema,
} from './auth.schemas';
import { sendCode } from './code.service';
import { renewSession, revokeSession } from './session.service';
import { registerUser, signInWithCode, signInWithPassword } from './sign-in.service';
import { readTokenClaims } from './tokens';

export const authRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/register',
    operationId: 'register',
    summary: 'Create an unverified account and mail a code',
    access: 'public',
    body: z.strictObject({ email: emailSchema, password: newPasswordSchema, language: languageSchema }),
    response: signInSchema,
    problems: { 409: ['email_taken'], 429: ['rate_limited'], 502: ['mail_failed'] },
    async handle({ context, request, body }) {
      await consumeAddressLimit(context, request);
      return registerUser(context, body, body.language);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'login',
    summary: 'Sign in with a password',
    access: 'public',
    body: z.strictObject({ email: emailSchema, password: passwordSchema }),
    response: signInSchema,
    problems: { 401: ['invalid_credentials'], 429: ['rate_limited'] },
    async handle({ context, request, body }) {
      await consumeAddressLimit(context, request);
      return signInWithPassword(context, body, getClientAddress(request));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/code/request',
    operationId: 'requestCode',
    summary: 'Mail a six-digit code, whether or not the address has an account',
    access: 'public',
    body: z.strictObject({ email: emailSchema, language: languageSchema }),
    problems: { 429: ['rate_limited'], 502: ['mail_failed'] },
    async handle({ context, request, body }) {
      await consumeAddressLimit(context, request);
      await sendCode(context, body.email, body.language);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/code/verify',
    operationId: 'verifyCode',
    summary: 'Sign in with a code. After registering, send the registration token too, or the password is revoked',
    access: 'public',
    body: z.strictObject({ email: emailSchema, code: codeSchema }),
    response: signInSchema,
    problems: { 400: ['invalid_code'], 429: ['rate_limited'] },
    async handle({ context, request, body }) {
      await consumeAddressLimit(context, request);
      const claims = await readTokenClaims(context.config, request);
      return signInWithCode(context, body, claims?.sessionId);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshToken',
    summary: 'Get a token that is valid for 30 days from now',
    access: 'verified',
    response: signInSchema,
    handle: ({ context, session }) => renewSession(context, session),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logout',
    summary: 'Revoke every token of this sign-in',
    access: 'signedIn',
    handle: ({ context, session }) => revokeSession(context.database, session.sessionId),
  }),
];
