import { type RateTables, resolveRate } from '../allowance';
import { formatPlainDecimal, type ParsedNumber, parseNok } from '../format';
import { type AgreedRate, type CalendarDate, type ChangeSet, type Language, tagRecords, UNSAVED } from '../records';
import { collectIssues, type FieldError, validateAgreedRate } from '../validation';
import type { FormResult } from './form-result';

export interface AgreedRateFormValues {
  validFrom: CalendarDate;
  /** Text as typed. */
  perKmNok: string;
  passengerPerKmNok: string;
}

/** Returns an unsaved rate with today's figures, valid from the first of this month. */
export function createAgreedRate(id: string, today: CalendarDate, rateTables: RateTables): AgreedRate {
  const { perKmNok, passengerPerKmNok } = resolveRate(rateTables, today);
  return { id, updatedAt: UNSAVED, validFrom: `${today.slice(0, 7)}-01`, perKmNok, passengerPerKmNok };
}

export function toAgreedRateFormValues(agreedRate: AgreedRate, language: Language): AgreedRateFormValues {
  return {
    validFrom: agreedRate.validFrom,
    perKmNok: formatPlainDecimal(agreedRate.perKmNok, 2, language),
    passengerPerKmNok: formatPlainDecimal(agreedRate.passengerPerKmNok, 2, language),
  };
}

/** Also accepts `5,30 kr/km` and `kr 5,30 per km`. */
function parseRate(text: string): ParsedNumber {
  return parseNok(text.trim().replace(/(?:\/|per|pr\.?) ?km\.?$/i, ''));
}

function checkParsedRate({ value, errorCode }: ParsedNumber): FieldError | null {
  if (errorCode) return { code: errorCode };
  return value === null ? { code: 'required' } : null;
}

export function applyAgreedRateForm(agreedRate: AgreedRate, values: AgreedRateFormValues): FormResult<AgreedRate> {
  const perKm = parseRate(values.perKmNok);
  const passengerPerKm = parseRate(values.passengerPerKmNok);
  const record: AgreedRate = {
    ...agreedRate,
    validFrom: values.validFrom,
    perKmNok: perKm.value ?? 0,
    passengerPerKmNok: passengerPerKm.value ?? 0,
  };
  const parseIssues = collectIssues({
    perKmNok: checkParsedRate(perKm),
    passengerPerKmNok: checkParsedRate(passengerPerKm),
  });
  return { record, issues: [...parseIssues, ...validateAgreedRate(record)] };
}

/** A date has one rate, so `agreedRate` replaces another with the same `validFrom`. */
export function saveAgreedRate(agreedRate: AgreedRate, storedRates: AgreedRate[]): ChangeSet {
  const replacedRates = storedRates.filter(
    ({ id, validFrom }) => id !== agreedRate.id && validFrom === agreedRate.validFrom,
  );
  return {
    upserts: tagRecords('agreedRate', [agreedRate]),
    deletions: replacedRates.map(({ id }) => ({ kind: 'agreedRate', id })),
  };
}
