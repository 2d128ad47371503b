import { describe, expect, it } from 'vitest';
import { buildAgreedRate, RATE_TABLES } from '../../test/builders';
import { applyAgreedRateForm, createAgreedRate, saveAgreedRate, toAgreedRateFormValues } from './agreed-rate-form';

const agreedRate = buildAgreedRate();

function applyRateText(perKmNok: string) {
  return applyAgreedRateForm(agreedRate, { ...toAgreedRateFormValues(agreedRate, 'nb'), perKmNok });
}

describe('createAgreedRate', () => {
  it("starts from today's figures on the first of the month", () => {
    expect(createAgreedRate('id', '2026-05-20', RATE_TABLES)).toMatchObject({
      validFrom: '2026-05-01',
      perKmNok: 4.48,
      passengerPerKmNok: 1,
    });
  });
});

describe('applyAgreedRateForm', () => {
  it.each(['4,90', '4.9', 'kr 4,90', '4,90 kr/km ', 'kr 4,90 per km', '4,90 pr. km'])('parses %j', (text) => {
    expect(applyRateText(text)).toEqual({ record: { ...agreedRate, perKmNok: 4.9 }, issues: [] });
  });

  it.each([
    ['', 'required'],
    ['fem', 'not_a_number'],
    ['5.300', 'ambiguous_number'],
    ['530', 'out_of_range'],
    ['-1', 'out_of_range'],
  ])('rejects %j as %s', (text, code) => {
    expect(applyRateText(text).issues).toMatchObject([{ field: 'perKmNok', code }]);
  });
});

describe('saveAgreedRate', () => {
  it('deletes only another rate with the same date', () => {
    const storedRates = [
      agreedRate,
      buildAgreedRate({ id: 'same-date' }),
      buildAgreedRate({ validFrom: '2025-01-01' }),
    ];
    expect(saveAgreedRate(agreedRate, storedRates).deletions).toEqual([{ kind: 'agreedRate', id: 'same-date' }]);
  });
});
