import { DAY_MS } from '@veilogg/domain/format';
import { SYNC_LIMITS } from '@veilogg/domain/sync';
import { z } from 'zod';
import { dateSchema, instantSchema } from '../../http/field.schemas';
import { rateSchema } from '../rates/rate.schemas';
import {
  agreedRateSchema,
  expenseSchema,
  favouriteSchema,
  profileSchema,
  recipientSchema,
  suggestionSchema,
  tripSchema,
  vehicleSchema,
} from '../records/record.schemas';

export const periodQuerySchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'Expected a date on or after from' })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < SYNC_LIMITS.maxPeriodDayCount * DAY_MS, {
    path: ['to'],
    error: `Expected a period of at most ${SYNC_LIMITS.maxPeriodDayCount} days`,
  });

export const logbookSchema = z
  .strictObject({
    trips: z.array(tripSchema),
    expenses: z.array(expenseSchema),
    suggestions: z.array(suggestionSchema),
  })
  .meta({ id: 'Logbook' });

export type Logbook = z.output<typeof logbookSchema>;

export const accountRecordsSchema = z
  .strictObject({
    profile: profileSchema.nullable(),
    vehicles: z.array(vehicleSchema),
    recipients: z.array(recipientSchema),
    favourites: z.array(favouriteSchema),
    agreedRates: z.array(agreedRateSchema),
    rates: z.array(rateSchema),
    serverTime: instantSchema,
  })
  .meta({ id: 'AccountRecords' });

export type AccountRecords = z.output<typeof accountRecordsSchema>;
