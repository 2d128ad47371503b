import { LANGUAGES } from '@veilogg/domain/records';
import { LIMITS } from '@veilogg/domain/validation';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '../../http/field.schemas';
import type { Place } from './address';

/** `z.coerce.number` would read a blank parameter as 0. */
function parseNumberParameter(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

export const reverseQuerySchema = z.object({
  lat: z.preprocess(parseNumberParameter, latitudeSchema).nonoptional(),
  lng: z.preprocess(parseNumberParameter, longitudeSchema).nonoptional(),
  language: z.enum(LANGUAGES).default('nb').meta({ description: 'The language of the word "near"' }),
});

export const reverseResponseSchema = z.strictObject({ address: z.string() });

export const searchQuerySchema = z.object({ q: z.string().max(LIMITS.maxAddressLength) });

const placeSchema = z
  .strictObject({ address: z.string(), lat: latitudeSchema, lng: longitudeSchema })
  .meta({ id: 'Place' }) satisfies z.ZodType<Place>;

export const searchResponseSchema = z.strictObject({ results: z.array(placeSchema) });
