import { expect, it } from 'vitest';
import { resources } from './resources';

function listPlaceholders(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? (value.match(/{{\w+}}/g) ?? []).map((placeholder) => `${prefix}${key} ${placeholder}`)
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

it('uses the same placeholders in Norwegian as in English', () => {
  expect(listPlaceholders(resources.nb).sort()).toEqual(listPlaceholders(resources.en).sort());
});
