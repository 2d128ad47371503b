import { expect, it } from 'vitest';
import { buildAgreedRate, RATE_TABLES } from '../../test/builders';
import { resolveRate } from './rates';

const OLD_RATE = buildAgreedRate({ id: 'c', validFrom: '2025-01-01' });
const NEW_RATE = buildAgreedRate({ id: 'b', validFrom: '2026-01-01' });
const SAME_DATE_RATE = buildAgreedRate({ id: 'a', validFrom: '2026-01-01' });

it.each([
  [OLD_RATE, SAME_DATE_RATE, NEW_RATE],
  [NEW_RATE, SAME_DATE_RATE, OLD_RATE],
])('selects the latest agreed rate, and then the highest id, in order %#', (...agreedRates) => {
  expect(resolveRate({ ...RATE_TABLES, agreedRates }, '2026-05-04').id).toBe(NEW_RATE.id);
});
