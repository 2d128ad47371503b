import {
  EXPENSE_KINDS,
  LANGUAGES,
  type Report,
  REPORT_KINDS,
  REPORT_STATUSES,
  REPORT_TERM_KINDS,
} from '@veilogg/domain/records';
import { LIMITS } from '@veilogg/domain/validation';
import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, instantSchema } from '../../http/field.schemas';
import { perKmNokSchema } from '../rates/rate.schemas';
import { receiptUriSchema } from '../records/record.schemas';

const nameSchema = createTextSchema(LIMITS.maxNameLength);
const emailSchema = createTextSchema(LIMITS.maxEmailLength);
const addressSchema = createTextSchema(LIMITS.maxAddressLength);
const purposeSchema = createTextSchema(LIMITS.maxPurposeLength);
const noteSchema = createTextSchema(LIMITS.maxNoteLength);
const distanceSchema = z.number().min(0).max(LIMITS.maxGpsDistanceKm);
const referenceSchema = z.string().regex(/^[\dA-Z-]{1,30}$/);

const MAX_TERM_KM = LIMITS.maxGpsDistanceKm * LIMITS.maxPassengerCount;

const visitSchema = z.strictObject({
  address: addressSchema,
  favouriteName: nameSchema,
  arrivedAt: instantSchema,
  durationMinutes: z.number().min(0),
});

const termSchema = z.strictObject({
  kind: z.enum(REPORT_TERM_KINDS),
  distanceKm: z.number().min(0).max(MAX_TERM_KM),
  perKmNok: perKmNokSchema,
  taxFreePerKmNok: perKmNokSchema,
});

const expenseSchema = z.strictObject({
  expenseId: idSchema,
  kind: z.enum(EXPENSE_KINDS),
  date: dateSchema,
  passedAt: instantSchema.nullable(),
  note: noteSchema,
  amountNok: z.number().min(0).max(LIMITS.maxAmountNok),
  receiptUri: receiptUriSchema.nullable(),
});

const lineSchema = z
  .strictObject({
    tripId: idSchema,
    startedAt: instantSchema,
    endedAt: instantSchema,
    vehicleId: idSchema.nullable(),
    vehicleRegNo: createTextSchema(LIMITS.maxRegNoLength),
    startAddress: addressSchema,
    endAddress: addressSchema,
    favouriteId: idSchema.nullable(),
    favouriteName: nameSchema,
    visits: z.array(visitSchema).max(LIMITS.maxVisitCount),
    purpose: purposeSchema,
    routeNote: noteSchema,
    gpsDistanceKm: distanceSchema.nullable(),
    estimatedKm: distanceSchema,
    ferryKm: distanceSchema,
    distanceKm: distanceSchema,
    distanceOverrideReason: purposeSchema.nullable(),
    passengerNames: z.array(nameSchema).max(LIMITS.maxPassengerCount),
    terms: z.array(termSchema).max(REPORT_TERM_KINDS.length),
    amountNok: z
      .number()
      .min(0)
      .max(MAX_TERM_KM * LIMITS.maxRateNok),
    expenses: z.array(expenseSchema),
  })
  .meta({ id: 'ReportLine' });

const snapshotSchema = z
  .strictObject({
    language: z.enum(LANGUAGES),
    reference: referenceSchema,
    correctedReference: referenceSchema.nullable(),
    claimant: z.strictObject({
      name: nameSchema,
      postalAddress: addressSchema,
      employeeNumber: nameSchema,
      email: emailSchema,
    }),
    employerName: nameSchema,
    recipient: z.strictObject({ name: nameSchema, email: emailSchema }),
    signedAt: instantSchema,
    lines: z.array(lineSchema),
    previousLines: z.array(lineSchema),
    privateLines: z.array(z.strictObject({ tripId: idSchema, date: dateSchema, distanceKm: distanceSchema })),
  })
  .meta({ id: 'ReportSnapshot' });

export const reportHeaderSchema = z
  .strictObject({
    id: idSchema,
    updatedAt: instantSchema,
    kind: z.enum(REPORT_KINDS),
    originalReportId: idSchema.nullable(),
    recipientId: idSchema,
    periodFrom: dateSchema,
    periodTo: dateSchema,
    isDiscarded: z.boolean(),
    reference: referenceSchema,
    recipientName: nameSchema,
    tripIds: z.array(idSchema),
    totalKm: z.number(),
    totalNok: z.number(),
    expensesNok: z.number(),
    status: z.enum(REPORT_STATUSES),
    sentAt: instantSchema.nullable(),
    isChangedAfterSending: z.boolean(),
    isDeliveryUncertain: z.boolean(),
  })
  .meta({ id: 'ReportHeader' });

export const reportSchema = reportHeaderSchema
  .extend({ snapshot: snapshotSchema })
  .meta({ id: 'Report' }) satisfies z.ZodType<Report>;
