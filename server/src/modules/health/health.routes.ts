import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';

export const healthRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Report whether this instance is ready, including its database connection',
    access: 'public',
    response: z.strictObject({ status: z.literal('ok') }),
    async handle({ context }) {
      await context.database.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  }),
];
