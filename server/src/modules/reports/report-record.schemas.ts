import {
  EXPENSE_KINDS,
  LANGUAGES,
  type Report,
  REPORT_KINDS,
  REPORT_STATUSES,
  REPORT_TERM_KINDS,
} from '@veilogg/domain/records';
import { checkText, LIMITS } from '@veilogg/domain/validation';
import { z } from 'zod';

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => checkText(text, maxLength) === null, `Expected at most ${maxLength} storable characters.`);
}

const instantSchema = z.iso.datetime({ precision: 3 });
const nameSchema = createTextSchema(LIMITS.maxNameLength);
const emailSchema = createTextSchema(LIMITS.maxEmailLength);
const addressSchema = createTextSchema(LIMITS.maxAddressLength);
const purposeSchema = createTextSchema(LIMITS.maxPurposeLength);
const noteSchema = createTextSchema(LIMITS.maxNoteLength);
const distanceSchema = z.number().min(0).max(LIMITS.maxGpsDistanceKm);
const rateSchema = z.number().min(0).max(LIMITS.maxRateNok);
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
  perKmNok: rateSchema,
  taxFreePerKmNok: rateSchema,
});

const expenseSchema = z.strictObject({
  expenseId: z.uuid(),
  kind: z.enum(EXPENSE_KINDS),
  date: z.iso.date(),
  passedAt: instantSchema.nullable(),
  note: noteSchema,
  amountNok: z.number().min(0).max(LIMITS.maxAmountNok),
  receiptUri: nameSchema.nullable(),
});

const lineSchema = z
  .strictObject({
    tripId: z.uuid(),
    startedAt: instantSchema,
    endedAt: instantSchema,
    vehicleId: z.uuid().nullable(),
    vehicleRegNo: createTextSchema(LIMITS.maxRegNoLength),
    startAddress: addressSchema,
    endAddress: addressSchema,
    favouriteId: z.uuid().nullable(),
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
    privateLines: z.array(z.strictObject({ tripId: z.uuid(), date: z.iso.date(), distanceKm: distanceSchema })),
  })
  .meta({ id: 'ReportSnapshot' });

export const reportHeaderSchema = z
  .strictObject({
    id: z.uuid(),
    updatedAt: instantSchema,
    kind: z.enum(REPORT_KINDS),
    originalReportId: z.uuid().nullable(),
    recipientId: z.uuid(),
    periodFrom: z.iso.date(),
    periodTo: z.iso.date(),
    isDiscarded: z.boolean(),
    reference: referenceSchema,
    recipientName: nameSchema,
    tripIds: z.array(z.uuid()),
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
