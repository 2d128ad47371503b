import { runSnapshotRead } from '../../database/connection';
import { defineRoute, type Route } from '../../http/route';
import { readAccountRecords, readLogbook } from './logbook.queries';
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
];
