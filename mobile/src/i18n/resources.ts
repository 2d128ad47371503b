import { en as accountEn } from '../features/account/locales/en';
import { nb as accountNb } from '../features/account/locales/nb';
import { en as authEn } from '../features/auth/locales/en';
import { nb as authNb } from '../features/auth/locales/nb';
import { en as expensesEn } from '../features/expenses/locales/en';
import { nb as expensesNb } from '../features/expenses/locales/nb';
import { en as favouritesEn } from '../features/favourites/locales/en';
import { nb as favouritesNb } from '../features/favourites/locales/nb';
import { en as onboardingEn } from '../features/onboarding/locales/en';
import { nb as onboardingNb } from '../features/onboarding/locales/nb';
import { en as reportsEn } from '../features/reports/locales/en';
import { nb as reportsNb } from '../features/reports/locales/nb';
import { en as reviewEn } from '../features/review/locales/en';
import { nb as reviewNb } from '../features/review/locales/nb';
import { en as settingsEn } from '../features/settings/locales/en';
import { nb as settingsNb } from '../features/settings/locales/nb';
import { en as suggestionsEn } from '../features/suggestions/locales/en';
import { nb as suggestionsNb } from '../features/suggestions/locales/nb';
import { en as syncEn } from '../features/sync/locales/en';
import { nb as syncNb } from '../features/sync/locales/nb';
import { en as trackingEn } from '../features/tracking/locales/en';
import { nb as trackingNb } from '../features/tracking/locales/nb';
import { en as tripsEn } from '../features/trips/locales/en';
import { nb as tripsNb } from '../features/trips/locales/nb';
import { en as commonEn } from './locales/en';
import { nb as commonNb } from './locales/nb';

/** One namespace per feature. */
export const RESOURCES = {
  en: {
    common: commonEn,
    account: accountEn,
    auth: authEn,
    expenses: expensesEn,
    favourites: favouritesEn,
    onboarding: onboardingEn,
    reports: reportsEn,
    review: reviewEn,
    settings: settingsEn,
    suggestions: suggestionsEn,
    sync: syncEn,
    tracking: trackingEn,
    trips: tripsEn,
  },
  nb: {
    common: commonNb,
    account: accountNb,
    auth: authNb,
    expenses: expensesNb,
    favourites: favouritesNb,
    onboarding: onboardingNb,
    reports: reportsNb,
    review: reviewNb,
    settings: settingsNb,
    suggestions: suggestionsNb,
    sync: syncNb,
    tracking: trackingNb,
    trips: tripsNb,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof RESOURCES.en;
  }
}
