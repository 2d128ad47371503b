import { RECORD_KINDS, type RecordKind, type RecordsByKind, type TaggedRecord } from '@veilogg/domain/records';
import {
  type Mutation,
  type PullPage,
  type PushResponse,
  REJECTION_CODES,
  SYNC_LIMITS,
  type UpsertMutation,
} from '@veilogg/domain/sync';
import { LIMITS } from '@veilogg/domain/validation';
import { z } from 'zod';
import { idSchema, instantSchema, latitudeSchema, longitudeSchema } from '../../http/field.schemas';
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
import { reportSchema } from '../reports/report-record.schemas';

export const RECORD_SCHEMAS = {
  profile: profileSchema,
  vehicle: vehicleSchema,
  recipient: recipientSchema,
  favourite: favouriteSchema,
  agreedRate: agreedRateSchema,
  trip: tripSchema,
  suggestion: suggestionSchema,
  expense: expenseSchema,
  report: reportSchema,
} satisfies { [Kind in RecordKind]: z.ZodType<RecordsByKind[Kind]> };

type UnionOption<Output> = z.ZodType<Output> & z.core.$ZodTypeDiscriminable;

/** Returns the union of `{ ...shape, kind, record }` over all kinds. `map` loses the pairing of the two, hence the cast. */
function createTaggedSchema<Output extends TaggedRecord>(shape: z.ZodRawShape): UnionOption<Output> {
  const options = RECORD_KINDS.map((kind): z.ZodObject =>
    z.strictObject({ ...shape, kind: z.literal(kind), record: RECORD_SCHEMAS[kind] }),
  );
  const union: UnionOption<unknown> = z.discriminatedUnion('kind', options as [z.ZodObject, ...z.ZodObject[]]);
  return union as UnionOption<Output>;
}

const recordKeyShape = { kind: z.enum(RECORD_KINDS), id: idSchema };

const geocodedAddressSchema = z.strictObject({ lat: latitudeSchema, lng: longitudeSchema, address: z.string() });

export const mutationSchema = z
  .discriminatedUnion('operation', [
    createTaggedSchema<UpsertMutation>({ mutationId: idSchema, operation: z.literal('upsert') }),
    z.strictObject({ mutationId: idSchema, operation: z.literal('delete'), ...recordKeyShape }),
    z.strictObject({
      mutationId: idSchema,
      operation: z.literal('fillAddresses'),
      kind: z.literal('trip'),
      id: idSchema,
      // The visits and both ends.
      addresses: z.array(geocodedAddressSchema).max(LIMITS.maxVisitCount + 2),
    }),
  ])
  .meta({ id: 'Mutation' }) satisfies z.ZodType<Mutation>;

export const pushRequestSchema = z.strictObject({
  mutations: z.array(mutationSchema).max(SYNC_LIMITS.maxMutationCount),
});

/** What a push must satisfy as a whole. The rest is checked per mutation, so that a malformed one blocks no other. */
export const pushEnvelopeSchema = z.strictObject({
  mutations: z.array(z.looseObject({ mutationId: idSchema })).max(SYNC_LIMITS.maxMutationCount),
});

const recordVersionSchema = z
  .union([
    createTaggedSchema<TaggedRecord>({}),
    z.strictObject({ ...recordKeyShape, updatedAt: instantSchema, deleted: z.literal(true) }).meta({ id: 'Tombstone' }),
  ])
  .meta({ id: 'RecordVersion' });

const pushResultSchema = z
  .discriminatedUnion('status', [
    z.strictObject({ mutationId: idSchema, status: z.enum(['stored', 'superseded']), current: recordVersionSchema }),
    z.strictObject({
      mutationId: idSchema,
      status: z.literal('rejected'),
      code: z.enum(REJECTION_CODES),
      fields: z.array(z.string()),
    }),
  ])
  .meta({ id: 'PushResult' });

export const pushResponseSchema = z
  .strictObject({ results: z.array(pushResultSchema), serverTime: instantSchema })
  .meta({ id: 'PushResponse' }) satisfies z.ZodType<PushResponse>;

export const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(/^([\da-f-]{36}_\d{1,15})?$/, 'Expected the cursor of an earlier pull')
    .optional(),
});

export const pullPageSchema = z
  .strictObject({
    changes: z.array(recordVersionSchema),
    cursor: z.string(),
    remainingCount: z.int(),
    rates: z.array(rateSchema),
    serverTime: instantSchema,
  })
  .meta({ id: 'PullPage' }) satisfies z.ZodType<PullPage>;
