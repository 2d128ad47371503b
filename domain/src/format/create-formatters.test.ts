import { describe, expect, it } from 'vitest';
import { createFormatters } from './create-formatters';

describe('createFormatters', () => {
  it.each([
    ['nb', '1. mai 00:30'],
    ['en', '1 May 00:30'],
  ] as const)('formats an instant as Oslo day and time in %s', (language, expectedText) => {
    expect(createFormatters(language).formatDayAndTime('2026-04-30T22:30:00.000Z')).toBe(expectedText);
  });
});
