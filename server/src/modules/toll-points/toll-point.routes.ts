import { z } from 'zod';
import { defineRoute, type Route } from '../../http/route';
import { getTollPointVersion, listTollPoints } from './toll-point.queries';
import { tollPointSchema } from './toll-point.schemas';

export const tollPointRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/tollpoints',
    operationId: 'listTollPoints',
    summary: 'List every toll station and ferry quay',
    access: 'verified',
    response: z.array(tollPointSchema),
    getETag: (context) => getTollPointVersion(context.database),
    handle: ({ context }) => listTollPoints(context.database),
  }),
];
