import { describe, expect, it } from 'vitest';
import { parseKm, parseNok } from './parse-number';

describe('parseNok', () => {
  it.each([
    ['45,50', 45.5],
    ['45.50', 45.5],
    ['1 234,50', 1234.5],
    ['1\u00a0234,50', 1234.5],
    ['1.234,50', 1234.5],
    ['1,234.50', 1234.5],
    ['kr 45,-', 45],
    ['Kr. 45.–', 45],
    ['1.234,-', 1234],
    [' 45 kr ', 45],
    ['NOK 45', 45],
    [',5', 0.5],
    ['0', 0],
    ['−5', -5],
  ])('reads %j as %d', (text, expected) => {
    expect(parseNok(text)).toEqual({ value: expected });
  });

  it('reads blank text as null', () => {
    expect(parseNok('  ')).toEqual({ value: null });
  });

  it.each([
    ['1.234', 'ambiguous_number'],
    ['1,234', 'ambiguous_number'],
    ['12,3,4', 'misplaced_separator'],
    ['45 50', 'misplaced_separator'],
    ['0,125', 'too_many_decimals'],
    ['1e3', 'not_a_number'],
    ['kr', 'not_a_number'],
    [',', 'not_a_number'],
  ])('rejects %j as %s', (text, errorCode) => {
    expect(parseNok(text)).toEqual({ errorCode });
  });
});

describe('parseKm', () => {
  it.each(['12,3', '12.3', '12,3 km', '12.30KM'])('reads %j as 12.3', (text) => {
    expect(parseKm(text)).toEqual({ value: 12.3 });
  });

  it('rejects another unit', () => {
    expect(parseKm('3 mil')).toEqual({ errorCode: 'not_a_number' });
  });
});
