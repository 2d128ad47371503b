import { isCalendarDate, normaliseSignInCode, type NumberErrorCode } from '../format';
import { LIMITS } from './limits';

export type ValidationCode =
  | NumberErrorCode
  | 'required'
  | 'too_short'
  | 'too_long'
  | 'out_of_range'
  | 'invalid_character'
  | 'invalid_email'
  | 'invalid_sign_in_code'
  | 'invalid_date'
  | 'invalid_time'
  | 'end_before_start'
  | 'override_reason_required'
  | 'exceeds_distance';

export interface FieldError {
  code: ValidationCode;
  min?: number;
  max?: number;
}

export interface ValidationIssue extends FieldError {
  /** The name of the record's field. */
  field: string;
}

/** Converts `{ field: error or null }` to a list of the errors. */
export function collectIssues(errorsByField: Record<string, FieldError | null>): ValidationIssue[] {
  return Object.entries(errorsByField).flatMap(([field, error]) => (error ? [{ field, ...error }] : []));
}

export function assertNoIssues(issues: ValidationIssue[]): void {
  if (issues.length > 0)
    throw new Error(`Invalid fields: ${issues.map(({ field, code }) => `${field} (${code})`).join(', ')}.`);
}

/** PostgreSQL stores neither NUL nor a lone surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Cs}]/u;

export function checkText(text: string, maxLength: number): FieldError | null {
  if (text.length > maxLength) return { code: 'too_long', max: maxLength };
  return UNSTORABLE_CHARACTER.test(text) ? { code: 'invalid_character' } : null;
}

export function checkRequiredText(text: string, maxLength: number): FieldError | null {
  return text.trim() === '' ? { code: 'required' } : checkText(text, maxLength);
}

/** Null passes. */
export function checkRange(value: number | null, min: number, max: number): FieldError | null {
  return value === null || (value >= min && value <= max) ? null : { code: 'out_of_range', min, max };
}

export function checkDate(date: string): FieldError | null {
  return isCalendarDate(date) ? null : { code: 'invalid_date' };
}

export function checkEach<Item>(items: Item[], checkItem: (item: Item) => FieldError | null): FieldError | null {
  return items.map(checkItem).find((error) => error !== null) ?? null;
}

/** One address without a display name. The domain may hold letters such as ø. */
const EMAIL_PATTERN = /^[\w%+'&=-]+(?:\.[\w%+'&=-]+)*@(?:[\p{L}\d-]+\.)+\p{L}{2,}$/u;

export function checkEmail(email: string): FieldError | null {
  return (
    checkRequiredText(email, LIMITS.maxEmailLength) ?? (EMAIL_PATTERN.test(email) ? null : { code: 'invalid_email' })
  );
}

export function checkPassword(password: string): FieldError | null {
  if (password.length < LIMITS.minPasswordLength) return { code: 'too_short', min: LIMITS.minPasswordLength };
  return checkText(password, LIMITS.maxPasswordLength);
}

export function checkSignInCode(text: string): FieldError | null {
  return /^\d{6}$/.test(normaliseSignInCode(text)) ? null : { code: 'invalid_sign_in_code' };
}
