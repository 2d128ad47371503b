import { HOUR_MS, toInstant, toOsloDate } from '@veilogg/domain/format';
import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import { consumeRateLimit, type RateLimit } from '../../rate-limits/rate-limit';
import { accountSchema, newPasswordSchema, passwordSchema } from '../auth/auth.schemas';
import { changePassword, deleteAccount } from './account.service';
import { exportAccount } from './export.service';

const EXPORT_LIMIT: RateLimit = { name: 'exports_per_account', maxCount: 10, windowMs: HOUR_MS };

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: 'Get the account of the token',
    access: 'signedIn',
    response: accountSchema,
    handle: async ({ session }) => session.account,
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    operationId: 'deleteAccount',
    summary: 'Delete the account with all its records and files, at once',
    access: 'signedIn',
    handle: ({ context, session }) => deleteAccount(context, session),
  }),
  defineRoute({
    method: 'put',
    path: '/account/password',
    operationId: 'changePassword',
    summary: 'Set the password, and sign out every other device',
    access: 'verified',
    body: z.strictObject({
      password: newPasswordSchema,
      currentPassword: passwordSchema
        .optional()
        .meta({ description: 'Not required without a password, or within 15 minutes of a sign-in by code.' }),
    }),
    problems: { 403: ['wrong_password'], 429: ['rate_limited'] },
    handle: ({ context, session, body }) => changePassword(context, session, body),
  }),
  defineRoute({
    method: 'get',
    path: '/export',
    operationId: 'exportAccount',
    summary: 'Download a zip of every record, track, receipt and sent report',
    access: 'verified',
    response: 'application/zip',
    problems: { 429: ['rate_limited'] },
    async handle({ context, session }) {
      await consumeRateLimit(context, EXPORT_LIMIT, session.userId);
      const fileName = `veilogg-${toOsloDate(toInstant(Date.now()))}.zip`;
      return { fileName, content: await exportAccount(context, session.account) };
    },
  }),
];
