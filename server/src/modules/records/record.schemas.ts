import {
  type AgreedRate,
  type Expense,
  EXPENSE_KINDS,
  type Favourite,
  FAVOURITE_KINDS,
  type Profile,
  type Recipient,
  RECIPIENT_KINDS,
  SIGNAL_WARNINGS,
  type Suggestion,
  SUGGESTION_KINDS,
  SUGGESTION_STATUSES,
  type Trip,
  TRIP_STATES,
  TRIP_TYPES,
  type Vehicle,
} from '@veilogg/domain/records';
import { LIMITS } from '@veilogg/domain/validation';
import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/field.schemas';
import { perKmNokSchema } from '../rates/rate.schemas';

// These schemas check types and machine-written fields. `validateRecord` in domain checks what the driver enters.

const MAX_MERGED_TRIP_COUNT = 1000;

const syncedRecordSchema = z.strictObject({ id: idSchema, updatedAt: instantSchema });

/** It becomes a file name on other devices and in the export, so it can hold no path. */
export const receiptUriSchema = z.string().regex(/^[\w-]{1,64}\.jpg$/, 'Expected a file name such as UUID.jpg');

const tollPointIdSchema = createTextSchema(LIMITS.maxNameLength).nullable();

export const profileSchema = syncedRecordSchema
  .extend({ displayName: z.string(), postalAddress: z.string(), employeeNumber: z.string(), employerName: z.string() })
  .meta({ id: 'Profile' }) satisfies z.ZodType<Profile>;

export const vehicleSchema = syncedRecordSchema
  .extend({ regNo: z.string(), label: z.string(), isDefault: z.boolean(), isArchived: z.boolean() })
  .meta({ id: 'Vehicle' }) satisfies z.ZodType<Vehicle>;

export const recipientSchema = syncedRecordSchema
  .extend({ name: z.string(), email: z.string(), kind: z.enum(RECIPIENT_KINDS) })
  .meta({ id: 'Recipient' }) satisfies z.ZodType<Recipient>;

export const favouriteSchema = syncedRecordSchema
  .extend({
    name: z.string(),
    kind: z.enum(FAVOURITE_KINDS),
    address: z.string(),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    defaultPurpose: z.string(),
  })
  .meta({ id: 'Favourite' }) satisfies z.ZodType<Favourite>;

export const agreedRateSchema = syncedRecordSchema
  .extend({ validFrom: dateSchema, perKmNok: z.number(), passengerPerKmNok: z.number() })
  .meta({ id: 'AgreedRate' }) satisfies z.ZodType<AgreedRate>;

const visitSchema = z.strictObject({
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: z.string(),
  favouriteId: idSchema.nullable(),
  arrivedAt: instantSchema,
  durationMinutes: z.number().min(0),
});

export const tripSchema = syncedRecordSchema
  .extend({
    vehicleId: idSchema.nullable(),
    state: z.enum(TRIP_STATES),
    type: z.enum(TRIP_TYPES),
    startedAt: instantSchema,
    endedAt: instantSchema,
    startAddress: z.string(),
    endAddress: z.string(),
    startLat: latitudeSchema.nullable(),
    startLng: longitudeSchema.nullable(),
    endLat: latitudeSchema.nullable(),
    endLng: longitudeSchema.nullable(),
    gpsDistanceKm: z.number().nullable(),
    estimatedKm: z.number(),
    ferryKm: z.number(),
    distanceKm: z.number(),
    distanceOverrideReason: z.string().nullable(),
    signalWarnings: z.array(z.enum(SIGNAL_WARNINGS)).max(SIGNAL_WARNINGS.length),
    trailerKm: z.number(),
    forestRoadKm: z.number(),
    purpose: z.string(),
    routeNote: z.string(),
    favouriteId: idSchema.nullable(),
    visits: z.array(visitSchema),
    passengerCount: z.int(),
    passengerNames: z.array(z.string()),
    rateId: idSchema,
    perKmNok: perKmNokSchema,
    passengerPerKmNok: perKmNokSchema,
    amountNok: z.number(),
    reportId: idSchema.nullable(),
    splitFromTripId: idSchema.nullable(),
    mergedTripIds: z.array(idSchema).max(MAX_MERGED_TRIP_COUNT),
    trackVersion: idSchema.nullable(),
  })
  .meta({ id: 'Trip' }) satisfies z.ZodType<Trip>;

export const expenseSchema = syncedRecordSchema
  .extend({
    tripId: idSchema,
    kind: z.enum(EXPENSE_KINDS),
    amountNok: z.number().nullable(),
    date: dateSchema,
    note: z.string(),
    receiptUri: receiptUriSchema.nullable(),
    fromSuggestion: z.boolean(),
    tollPointId: tollPointIdSchema,
    passedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Expense' }) satisfies z.ZodType<Expense>;

export const suggestionSchema = syncedRecordSchema
  .extend({
    tripId: idSchema,
    kind: z.enum(SUGGESTION_KINDS),
    label: z.string(),
    estimatedNok: z.number().nullable(),
    status: z.enum(SUGGESTION_STATUSES),
    tollPointId: tollPointIdSchema,
    passedAt: instantSchema.nullable(),
    lat: latitudeSchema.nullable(),
    lng: longitudeSchema.nullable(),
    isUncertain: z.boolean(),
    ferryKm: z.number(),
    passengerNames: z.array(z.string()).max(LIMITS.maxPassengerCount),
  })
  .meta({ id: 'Suggestion' }) satisfies z.ZodType<Suggestion>;
