import { isCalendarDate } from '@veilogg/domain/format';
import { checkText } from '@veilogg/domain/validation';
import { z } from 'zod';

/** Lower case only, because ids are compared as text and PostgreSQL returns them in lower case. */
export const idSchema = z.string().regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, 'Expected a lower-case UUID');

export const instantSchema = z.iso
  .datetime({ precision: 3 })
  .refine((text) => text >= '1970', 'Expected a time in 1970 or later')
  .meta({ id: 'Instant' });

export const dateSchema = z
  .string()
  .refine(isCalendarDate, 'Expected a YYYY-MM-DD date in the years 2000 to 2099')
  .meta({ format: 'date' });

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const idParamsSchema = z.object({ id: idSchema });

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => checkText(text, maxLength) === null, `Expected at most ${maxLength} storable characters`)
    .meta({ maxLength });
}
