import type { en } from './en';

export const nb: typeof en = {
  title: 'Forslag',
  accept: 'Godta',
  acceptAll: 'Godta alle',
  acceptCertain: 'Godta de sikre',
  dismiss: 'Avvis',
  noFare: 'Var gratis',
  denyFerry: 'Jeg tok ikke ferje',
  uncertain: 'Usikker: kjørte du her?',
  askAmount: 'Lagt til. Hva kostet det?',
  enterAmount: 'Skriv inn beløpet',
};
