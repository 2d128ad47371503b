import type { en } from './en';

export const nb: typeof en = {
  password: {
    title: 'Endre passord',
    current: 'Nåværende passord',
    currentHint: 'La feltet stå tomt hvis du ikke har passord, eller nettopp har logget inn med kode.',
    notice:
      'Et nytt passord logger deg ut på de andre enhetene dine. Har du glemt det nåværende, kan du logge ut og velge «Glemt passordet?».',
  },
  inventory: {
    records: { title: 'Turer, utlegg og favoritter', format: 'Med profil og kjøretøy, som JSON' },
    tracks: { title: 'Ruter', format: 'Én GPX-fil for hver registrerte tur' },
    receipts: { title: 'Kvitteringer', format: 'Bildene, som JPEG' },
    reports: { title: 'Sendte rapporter', format: 'PDF og CSV, slik de ble sendt' },
  },
  export: {
    title: 'Eksporter alle data',
    heading: 'Alt i én zip-fil',
    message: 'Filen viser hvor du har kjørt, så oppbevar den trygt.',
    submit: 'Eksporter og del',
    incomplete_one: '{{count}} endring kunne ikke synkroniseres og blir ikke med i eksporten.',
    incomplete_other: '{{count}} endringer kunne ikke synkroniseres og blir ikke med i eksporten.',
    showFailed: 'Se og rett',
  },
  deletion: {
    title: 'Slett konto',
    heading: 'Dette sletter alt',
    message:
      'Alle turer, ruter, kvitteringer og rapporter slettes med én gang, fra serveren og fra denne telefonen. Rapporter du har sendt, blir liggende hos mottakerne.',
    exportFirst: 'Eksporter dataene dine først',
    exportReason: 'Du kan trenge dem som dokumentasjon senere.',
    acknowledge: 'Jeg forstår at dette ikke kan angres',
    submit: 'Slett kontoen min',
    confirmTitle: 'Slette for godt?',
    confirmMessage: 'Kontoen {{email}} og hele kjøreboken blir borte.',
    confirm: 'Slett for godt',
  },
};
