import { formatDecimal } from '../format';
import type { Language } from '../records';
import type { FieldError, ValidationCode } from './field-checks';

const MESSAGES: Record<Language, Record<ValidationCode, string>> = {
  en: {
    required: 'Fill in this field.',
    too_short: 'Use at least {min} characters.',
    too_long: 'Use at most {max} characters.',
    out_of_range: 'Enter a number from {min} to {max}.',
    invalid_character: 'The text has a character that cannot be saved. Type it again.',
    invalid_email: 'Enter one e-mail address, such as name@example.no.',
    invalid_sign_in_code: 'Enter the six digits from the e-mail.',
    invalid_date: 'Choose a valid date.',
    invalid_time: 'Choose a valid time.',
    end_before_start: 'The end must come after the start.',
    override_reason_required: 'Give a reason for changing the distance.',
    exceeds_distance: 'This cannot be longer than the trip.',
    not_a_number: 'Enter a number, such as 45.5.',
    ambiguous_number: 'The separator could mean thousands or decimals. Leave it out, or use at most two decimals.',
    misplaced_separator: 'The number has an extra comma, full stop or space.',
    too_many_decimals: 'Use at most two decimals.',
  },
  nb: {
    required: 'Fyll ut dette feltet.',
    too_short: 'Bruk minst {min} tegn.',
    too_long: 'Bruk høyst {max} tegn.',
    out_of_range: 'Skriv et tall fra {min} til {max}.',
    invalid_character: 'Teksten har et tegn som ikke kan lagres. Skriv den på nytt.',
    invalid_email: 'Skriv én e-postadresse, for eksempel navn@example.no.',
    invalid_sign_in_code: 'Skriv de seks sifrene fra e-posten.',
    invalid_date: 'Velg en gyldig dato.',
    invalid_time: 'Velg et gyldig klokkeslett.',
    end_before_start: 'Slutt må være etter start.',
    override_reason_required: 'Oppgi en grunn til at du endrer avstanden.',
    exceeds_distance: 'Dette kan ikke være lengre enn turen.',
    not_a_number: 'Skriv et tall, for eksempel 45,5.',
    ambiguous_number: 'Skilletegnet kan bety både tusener og desimaler. Sløyf det, eller bruk høyst to desimaler.',
    misplaced_separator: 'Tallet har et komma, punktum eller mellomrom for mye.',
    too_many_decimals: 'Bruk høyst to desimaler.',
  },
};

function formatLimit(limit: number, language: Language): string {
  return formatDecimal(limit, Number.isInteger(limit) ? 0 : 1, language);
}

/** Returns the text that the app and the portal show beside the field. */
export function describeFieldError({ code, min = 0, max = 0 }: FieldError, language: Language): string {
  return MESSAGES[language][code]
    .replace('{min}', formatLimit(min, language))
    .replace('{max}', formatLimit(max, language));
}
