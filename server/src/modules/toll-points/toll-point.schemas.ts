import { TOLL_POINT_KINDS, type TollPoint } from '@veilogg/domain/records';
import { LIMITS } from '@veilogg/domain/validation';
import { z } from 'zod';
import { createTextSchema, latitudeSchema, longitudeSchema } from '../../http/field.schemas';

const priceSchema = z.number().min(0).max(LIMITS.maxAmountNok);
const clockTimeSchema = z.string().regex(/^\d\d:\d\d$/);

export const tollPointSchema = z
  .strictObject({
    id: z.string(),
    name: createTextSchema(LIMITS.maxAddressLength),
    lat: latitudeSchema,
    lng: longitudeSchema,
    radiusM: z.number().positive(),
    kind: z.enum(TOLL_POINT_KINDS),
    headingDeg: z.number().nullish(),
    isOneWay: z.boolean().nullish(),
    priceNok: priceSchema.nullish(),
    rushPriceNok: priceSchema.nullish(),
    rushHours: z.array(z.strictObject({ from: clockTimeSchema, to: clockTimeSchema })).nullish(),
    hourRuleGroup: z.string().nullish(),
    hourRuleMinutes: z.number().nullish(),
    ferryConnectionIds: z.array(z.string()).nullish(),
  })
  .meta({ id: 'TollPoint' }) satisfies z.ZodType<TollPoint>;
