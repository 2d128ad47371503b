import { parseArgs } from 'node:util';
import { resolveRate } from '@veilogg/domain/allowance';
import { isCalendarDate, parseNok } from '@veilogg/domain/format';
import type { Rate } from '@veilogg/domain/records';
import { checkRange, describeFieldError, type FieldError, LIMITS } from '@veilogg/domain/validation';
import { SetupError } from '../../setup-error';

const FIELDS_BY_OPTION = {
  'per-km': 'perKmNok',
  passenger: 'passengerPerKmNok',
  trailer: 'trailerPerKmNok',
  'forest-road': 'forestRoadPerKmNok',
  'tax-free': 'taxFreePerKmNok',
  'tax-free-passenger': 'taxFreePassengerPerKmNok',
} as const;

const OPTION_NAMES = ['valid-from', ...Object.keys(FIELDS_BY_OPTION)];

function parseOptions(args: string[]): Record<string, string | undefined> {
  const options = Object.fromEntries(OPTION_NAMES.map((name) => [name, { type: 'string' as const }]));
  try {
    return parseArgs({ args, options }).values;
  } catch {
    throw new SetupError(`Expected only these options, each with a value: --${OPTION_NAMES.join(', --')}.`);
  }
}

function parseAmount(option: string, text: string): number {
  const { value, errorCode = 'required' } = parseNok(text);
  const error: FieldError | null =
    typeof value === 'number' ? checkRange(value, 0, LIMITS.maxRateNok) : { code: errorCode };
  if (error) throw new SetupError(`--${option} "${text}": ${describeFieldError(error, 'en')}`);
  return Number(value);
}

/** An amount that `args` omits is that of the row of `rates` that is valid on the same date. */
export function parseRateArguments(args: string[], rates: Rate[]): Omit<Rate, 'id'> {
  const { 'valid-from': validFrom = '', ...amounts } = parseOptions(args);
  if (!isCalendarDate(validFrom)) throw new SetupError('Pass --valid-from with a date such as 2027-01-01.');

  const { id, ...rate } = resolveRate({ rates, agreedRates: [] }, validFrom);
  for (const [option, field] of Object.entries(FIELDS_BY_OPTION)) {
    const text = amounts[option];
    if (text !== undefined) rate[field] = parseAmount(option, text);
  }
  return { ...rate, validFrom };
}
