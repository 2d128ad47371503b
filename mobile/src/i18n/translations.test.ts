import { RESOURCES } from './resources';
import { getTranslator } from './translations';

/** Replaces each text with its sorted placeholders. `count` is left out: a singular form may spell the number out. */
function listPlaceholders(resources: object): unknown {
  return JSON.parse(JSON.stringify(resources), (_key, value) =>
    typeof value === 'string' ? (value.match(/{{(?!count}).+?}}/g) ?? []).sort().join() : value,
  );
}

describe('translations', () => {
  it('use the same placeholders in both languages', () => {
    expect(listPlaceholders(RESOURCES.nb)).toEqual(listPlaceholders(RESOURCES.en));
  });

  it.each(['<b>Bygg & Co</b>', '{{name}}', '$t(save)', '$&'])('interpolate %j literally', (name) => {
    expect(getTranslator('en', 'common')('deleteNamed', { name })).toBe(`Delete ${name}?`);
  });
});

describe("translations with only Hermes' part of Intl", () => {
  afterEach(() => jest.restoreAllMocks());

  it('select plural forms', () => {
    const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;
    jest.replaceProperty(globalThis, 'Intl', {
      Collator,
      DateTimeFormat,
      NumberFormat,
      getCanonicalLocales,
    } as typeof Intl);
    jest.resetModules();
    const t = jest.requireActual('./translations').getTranslator('nb', 'common');
    expect([0, 1, 2].map((count) => t('tripCount', { count }))).toEqual(['0 turer', '1 tur', '2 turer']);
  });
});
