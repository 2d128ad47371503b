import { resolveLanguage } from './resolve-language';

describe('resolveLanguage', () => {
  it.each([
    [['nb'], 'nb'],
    [['nn', 'en'], 'nb'],
    [['se'], 'nb'],
    [['pl', 'no', 'en'], 'nb'],
    [['en', 'nb'], 'en'],
    [['pl'], 'en'],
  ])('maps the device languages %j to %s', (languageCodes, expectedLanguage) => {
    expect(resolveLanguage('system', languageCodes)).toBe(expectedLanguage);
  });

  it('prefers the setting to the device', () => {
    expect(resolveLanguage('en', ['nb'])).toBe('en');
  });
});
