import { localizationAdapter } from './localization.adapter';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'nn' }, { languageCode: null }, { languageCode: 'en' }],
}));

describe('localizationAdapter', () => {
  it('returns the non-null language codes in order', () => {
    expect(localizationAdapter.getLanguageCodes()).toEqual(['nn', 'en']);
  });
});
