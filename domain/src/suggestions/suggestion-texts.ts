import { formatKm, formatNok, toOsloTime } from '../format';
import type { Language, Suggestion } from '../records';
import type { PriceHint } from './price-hints';

const TEXTS = {
  en: {
    toll: 'Toll',
    ferry: 'Ferry',
    passenger: 'Came along last time',
    passengerCount: 'Passengers: {value}',
    estimate: 'about {value}',
    deduction: '{value} deducted',
    hour_rule: 'Free under the hour rule',
    last_paid: 'Last paid {value}',
    list_price: 'List price {value}',
  },
  nb: {
    toll: 'Bom',
    ferry: 'Ferje',
    passenger: 'Var med forrige gang',
    passengerCount: 'Passasjerer: {value}',
    estimate: 'ca. {value}',
    deduction: '{value} trukket fra',
    hour_rule: 'Gratis med timesregelen',
    last_paid: 'Sist betalt {value}',
    list_price: 'Listepris {value}',
  },
} satisfies Record<Language, unknown>;

/** Returns a suggestion's two lines, such as "Ring 1 Nord" and "Toll · 08:05 · about NOK 38.00". */
export function describeSuggestion(suggestion: Suggestion, language: Language): { title: string; detail: string } {
  const { kind, label, passedAt, estimatedNok, ferryKm, passengerNames } = suggestion;
  const texts = TEXTS[language];
  const details = [texts[kind]];
  if (passedAt !== null) details.push(toOsloTime(passedAt));
  if (estimatedNok !== null) details.push(texts.estimate.replace('{value}', formatNok(estimatedNok, language)));
  if (ferryKm > 0) details.push(texts.deduction.replace('{value}', formatKm(ferryKm, language)));
  return {
    title: label || texts.passengerCount.replace('{value}', String(passengerNames.length)),
    detail: details.join(' · '),
  };
}

export function describePriceHint({ kind, amountNok }: PriceHint, language: Language): string {
  return TEXTS[language][kind].replace('{value}', formatNok(amountNok, language));
}
