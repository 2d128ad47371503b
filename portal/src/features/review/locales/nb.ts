import type { en } from './en';

export const nb: typeof en = {
  readyTotal: 'Klart til å bekreftes',
  readyCount: '{{readyCount}} av {{draftCount}}',
  hint: 'Forslagene bygger på tidligere turer. Ingenting lagres før du bekrefter.',
  needsAnswer: 'Trenger svar fra deg',
  proposed: 'Foreslått',
  proposedExpenses: 'Bom og ferje som legges til',
  expenses: '{{amount}} i utlegg',
  confirm: 'Bekreft',
  confirmAll: 'Bekreft alle',
  confirmReady_one: 'Bekreft {{count}} tur',
  confirmReady_other: 'Bekreft {{count}} turer',
  confirmed_one: '{{count}} tur er bekreftet',
  confirmed_other: '{{count}} turer er bekreftet',
  doneTitle: 'Alt er gjennomgått',
  doneMessage: 'Det er ingen ufullstendige turer i {{month}}.',
  openReport: 'Gå til rapporten',
};
