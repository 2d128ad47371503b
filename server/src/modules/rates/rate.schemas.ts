import type { Rate } from '@veilogg/domain/records';
import { LIMITS } from '@veilogg/domain/validation';
import { z } from 'zod';
import { dateSchema, idSchema } from '../../http/field.schemas';

export const perKmNokSchema = z.number().min(0).max(LIMITS.maxRateNok);

export const rateSchema = z
  .strictObject({
    id: idSchema,
    validFrom: dateSchema,
    perKmNok: perKmNokSchema,
    passengerPerKmNok: perKmNokSchema,
    trailerPerKmNok: perKmNokSchema,
    forestRoadPerKmNok: perKmNokSchema,
    taxFreePerKmNok: perKmNokSchema,
    taxFreePassengerPerKmNok: perKmNokSchema,
  })
  .meta({ id: 'Rate' }) satisfies z.ZodType<Rate>;
