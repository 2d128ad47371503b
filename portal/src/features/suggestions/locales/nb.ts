import type { en } from './en';

export const nb: typeof en = {
  title: 'Forslag',
  accept: 'Godta',
  acceptAll: 'Godta alle',
  dismiss: 'Avvis {{title}}',
  noFare: 'Ingen billett for {{title}}',
  denyFerry: 'Jeg tok ikke ferje',
  uncertain: 'Usikker: kjørte du her?',
};
