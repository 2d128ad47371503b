import type { ReportSource } from '@veilogg/domain/reports';
import { z } from 'zod';
import { dateSchema, idSchema } from '../../http/field.schemas';
import { accountRecordsSchema, logbookSchema } from '../logbook/logbook.schemas';
import { reportHeaderSchema, reportSchema } from './report-record.schemas';

export const reportListSchema = z.strictObject({ reports: z.array(reportHeaderSchema) }).meta({ id: 'ReportList' });

export const reportSourceSchema = z
  .strictObject({
    email: z.string(),
    ...accountRecordsSchema.pick({ profile: true, vehicles: true, recipients: true, favourites: true }).shape,
    rateTables: accountRecordsSchema.pick({ rates: true, agreedRates: true }),
    ...logbookSchema.pick({ trips: true, expenses: true, suggestions: true }).shape,
    reports: z.array(reportSchema),
    queuedReportIds: z.array(idSchema).meta({ description: 'Always empty: only a phone queues deliveries.' }),
    olderTrips: z.strictObject({ count: z.int(), earliestDate: dateSchema }).nullable(),
  })
  .meta({ id: 'ReportSource' }) satisfies z.ZodType<ReportSource>;

export const sendRequestSchema = z
  .strictObject({
    deliveryMethod: z.enum(['email', 'external']).optional().meta({
      description: 'Defaults to email. With external, the server mails nothing and records the report as sent.',
    }),
    isResendConfirmed: z
      .boolean()
      .optional()
      .meta({ description: 'Required to mail a report whose isDeliveryUncertain is true.' }),
  })
  .meta({ id: 'SendReportRequest' });
