import { LIMITS } from '@veilogg/domain/validation';
import { z } from 'zod';
import { runSnapshotRead } from '../../database/connection';
import { createTextSchema, idParamsSchema } from '../../http/field.schemas';
import { defineRoute, type Route } from '../../http/route';
import { expenseSchema, tripSchema } from '../records/record.schemas';
import { listFavouriteTrips, listTollPointExpenses, readAccountRecords, readLogbook } from './logbook.queries';
import { accountRecordsSchema, logbookSchema, periodQuerySchema } from './logbook.schemas';

/** The portal's reads. It holds no copy of the account, so it does not pull. */
export const logbookRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/logbook',
    operationId: 'getLogbook',
    summary: 'Get the trips that start in a period of Oslo dates, with their expenses and suggestions',
    access: 'verified',
    query: periodQuerySchema,
    response: logbookSchema,
    handle: ({ context, session, query }) =>
      runSnapshotRead(context.database, (snapshot) => readLogbook(snapshot, session.userId, query)),
  }),
  defineRoute({
    method: 'get',
    path: '/account/records',
    operationId: 'getAccountRecords',
    summary: 'Get the records that belong to no period, and the rate table',
    access: 'verified',
    response: accountRecordsSchema,
    handle: ({ context, session }) => readAccountRecords(context.database, session.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/favourites/{id}/trips',
    operationId: 'listFavouriteTrips',
    summary: 'List the latest trips to a favourite, newest first',
    access: 'verified',
    params: idParamsSchema,
    response: z.strictObject({ trips: z.array(tripSchema) }),
    handle: async ({ context, session, params }) => ({
      trips: await listFavouriteTrips(context.database, session.userId, params.id),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/expenses',
    operationId: 'listTollPointExpenses',
    summary: 'List the latest expenses at a toll point, newest first, for price hints',
    access: 'verified',
    query: z.object({ tollPointId: createTextSchema(LIMITS.maxNameLength) }),
    response: z.strictObject({ expenses: z.array(expenseSchema) }),
    handle: async ({ context, session, query }) => ({
      expenses: await listTollPointExpenses(context.database, session.userId, query.tollPointId),
    }),
  }),
];
