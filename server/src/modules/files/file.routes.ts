import { SYNC_LIMITS } from '@veilogg/domain/sync';
import { z } from 'zod';
import { idParamsSchema } from '../../http/field.schemas';
import { defineRoute, type Route } from '../../http/route';
import { receiptUriSchema } from '../records/record.schemas';
import { trackSchema, trackUploadSchema } from './file.schemas';
import { getReceipt, getTrack, saveReceipt, saveTrack } from './file.service';

export const fileRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/trips/{id}/track',
    operationId: 'uploadTrack',
    summary: 'Store one version of the track of a pushed trip',
    access: 'verified',
    params: idParamsSchema,
    body: trackUploadSchema,
    documentedBody: trackSchema,
    maxBodyBytes: SYNC_LIMITS.maxTrackBytes,
    problems: { 404: ['not_found'] },
    handle: ({ context, session, params, body }) => saveTrack(context.database, session.userId, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/trips/{id}/track',
    operationId: 'getTrack',
    summary: "Get the track that the trip's trackVersion names",
    access: 'verified',
    params: idParamsSchema,
    response: trackSchema,
    problems: { 404: ['not_found'] },
    handle: ({ context, session, params }) => getTrack(context.database, session.userId, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/expenses/{id}/receipt',
    operationId: 'uploadReceipt',
    summary: 'Store a receipt image of a pushed expense',
    access: 'verified',
    params: idParamsSchema,
    query: z.object({ receiptUri: receiptUriSchema }),
    body: z.instanceof(Buffer),
    bodyMediaType: 'image/jpeg',
    maxBodyBytes: SYNC_LIMITS.maxReceiptBytes,
    problems: { 404: ['not_found'] },
    handle: ({ context, session, params, query, body }) =>
      saveReceipt(context.database, session.userId, { expenseId: params.id, receiptUri: query.receiptUri }, body),
  }),
  defineRoute({
    method: 'get',
    path: '/expenses/{id}/receipt',
    operationId: 'getReceipt',
    summary: "Get the image that the expense's receiptUri names",
    access: 'verified',
    params: idParamsSchema,
    response: 'image/jpeg',
    problems: { 404: ['not_found'] },
    handle: async ({ context, session, params }) => ({
      content: await getReceipt(context.database, session.userId, params.id),
    }),
  }),
];
