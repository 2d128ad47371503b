import type { Language } from '../records';
import * as enData from './en/data-articles';
import * as enLogbook from './en/logbook-articles';
import * as enRecording from './en/recording-articles';
import * as enTax from './en/tax-articles';
import type { HelpArticle, HelpArticleId } from './help-article';
import * as nbData from './nb/data-articles';
import * as nbLogbook from './nb/logbook-articles';
import * as nbRecording from './nb/recording-articles';
import * as nbTax from './nb/tax-articles';

/** The articles name no rate, because rates are dated data. */
export const HELP_ARTICLES: Record<Language, Record<HelpArticleId, HelpArticle>> = {
  en: { ...enLogbook, ...enTax, ...enRecording, ...enData },
  nb: { ...nbLogbook, ...nbTax, ...nbRecording, ...nbData },
};
