import { SYNC_LIMITS } from '@veilogg/domain/sync';
import { defineRoute, type Route } from '../../http/route';
import { parseMutations } from './parse-mutations';
import { pullChanges } from './pull.service';
import { pushMutations } from './push.service';
import {
  pullPageSchema,
  pullQuerySchema,
  pushEnvelopeSchema,
  pushRequestSchema,
  pushResponseSchema,
} from './sync.schemas';

export const syncRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/sync/push',
    operationId: 'pushMutations',
    summary: 'Apply queued mutations, and answer for each one',
    access: 'verified',
    body: pushEnvelopeSchema,
    documentedBody: pushRequestSchema,
    maxBodyBytes: SYNC_LIMITS.maxPushBytes,
    response: pushResponseSchema,
    async handle({ context, session, body }) {
      const { mutations, rejections } = parseMutations(body.mutations);
      const { results, serverTime } = await pushMutations(context.database, session.userId, mutations);
      return { results: [...results, ...rejections], serverTime };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/sync/pull',
    operationId: 'pullChanges',
    summary: 'Get the next page of changes after a cursor',
    access: 'verified',
    query: pullQuerySchema,
    response: pullPageSchema,
    problems: { 410: ['cursor_expired'], 429: ['rate_limited'] },
    handle: ({ context, session, query }) => pullChanges(context, session.userId, query.since),
  }),
];
