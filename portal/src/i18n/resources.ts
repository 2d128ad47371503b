import { en as authEn } from '../features/auth/locales/en';
import { nb as authNb } from '../features/auth/locales/nb';
import { en as expensesEn } from '../features/expenses/locales/en';
import { nb as expensesNb } from '../features/expenses/locales/nb';
import { en as favouritesEn } from '../features/favourites/locales/en';
import { nb as favouritesNb } from '../features/favourites/locales/nb';
import { en as logbookEn } from '../features/logbook/locales/en';
import { nb as logbookNb } from '../features/logbook/locales/nb';
import { en as mapEn } from '../features/map/locales/en';
import { nb as mapNb } from '../features/map/locales/nb';
import { en as reportsEn } from '../features/reports/locales/en';
import { nb as reportsNb } from '../features/reports/locales/nb';
import { en as reviewEn } from '../features/review/locales/en';
import { nb as reviewNb } from '../features/review/locales/nb';
import { en as settingsEn } from '../features/settings/locales/en';
import { nb as settingsNb } from '../features/settings/locales/nb';
import { en as suggestionsEn } from '../features/suggestions/locales/en';
import { nb as suggestionsNb } from '../features/suggestions/locales/nb';
import { en as tripsEn } from '../features/trips/locales/en';
import { nb as tripsNb } from '../features/trips/locales/nb';
import { en as commonEn } from './locales/en';
import { nb as commonNb } from './locales/nb';

export const resources = {
  en: {
    common: commonEn,
    auth: authEn,
    expenses: expensesEn,
    favourites: favouritesEn,
    logbook: logbookEn,
    map: mapEn,
    reports: reportsEn,
    review: reviewEn,
    settings: settingsEn,
    suggestions: suggestionsEn,
    trips: tripsEn,
  },
  nb: {
    common: commonNb,
    auth: authNb,
    expenses: expensesNb,
    favourites: favouritesNb,
    logbook: logbookNb,
    map: mapNb,
    reports: reportsNb,
    review: reviewNb,
    settings: settingsNb,
    suggestions: suggestionsNb,
    trips: tripsNb,
  },
};
