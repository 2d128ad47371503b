import { describe, expect, it } from 'vitest';
import { isDeepEqual } from './is-deep-equal';

describe('isDeepEqual', () => {
  it.each([
    [{ a: 1, b: [{ c: null }] }, { b: [{ c: null }], a: 1 }, true],
    [{ a: 1 }, { a: 1, b: 2 }, false],
    [[1, 2], [2, 1], false],
    [null, {}, false],
  ])('compares %j with %j as %s', (a, b, expected) => {
    expect(isDeepEqual(a, b)).toBe(expected);
  });
});
