import { defineRoute, type Route } from '../../http/route';
import { reverseQuerySchema, reverseResponseSchema, searchQuerySchema, searchResponseSchema } from './geo.schemas';
import { describePosition } from './reverse.service';
import { searchPlaces } from './search.service';

export const geoRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/geo/reverse',
    operationId: 'reverseGeocode',
    summary: 'Name a position: by its address, else a nearby address or town, else its coordinates',
    access: 'verified',
    query: reverseQuerySchema,
    response: reverseResponseSchema,
    handle: async ({ context, query: { language, ...position } }) => ({
      address: await describePosition(context.database, position, language),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/geo/search',
    operationId: 'searchPlaces',
    summary: 'Search addresses, streets and towns, best match first',
    access: 'verified',
    query: searchQuerySchema,
    response: searchResponseSchema,
    handle: async ({ context, query }) => ({ results: await searchPlaces(context.database, query.q) }),
  }),
];
