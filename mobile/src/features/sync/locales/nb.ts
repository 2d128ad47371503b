import type { en } from './en';

export const nb: typeof en = {
  summary: {
    synced: 'Alt er synkronisert',
    syncing: 'Synkroniserer …',
    interrupted: 'Venter på synkronisering',
    pending_one: '{{count}} endring venter',
    pending_other: '{{count}} endringer venter',
    failed_one: '{{count}} endring ble ikke synkronisert',
    failed_other: '{{count}} endringer ble ikke synkronisert',
  },
  status: {
    title: 'Synkronisering',
    lastSynced: 'Sist synkronisert {{date}} kl.\u00a0{{time}}',
    offline: 'Ingen kontakt med serveren. Alt er lagret på telefonen og synkroniseres når du er på nett.',
    interrupted: 'Synkroniseringen ble ikke fullført. Alt er lagret på telefonen, og Veilogg prøver igjen av seg selv.',
    account: 'Konto',
    explanation: 'Kjøreboken lagres først på telefonen og synkroniseres så til kontoen din og nettportalen.',
    syncNow: 'Synkroniser nå',
    retry: 'Prøv igjen',
  },
  failed: {
    title: 'Ikke synkronisert',
    footnote: 'Disse endringene finnes bare på denne telefonen.',
    deletion: 'sletting',
    reasons: {
      invalid: 'Serveren godtok ikke endringen. Åpne, se over feltene og lagre på nytt.',
      blocked: 'Avhenger av noe annet som ikke er synkronisert.',
      tooLarge: 'Endringen, ruten eller kvitteringen er for stor til å lastes opp.',
      fileRefused: 'Serveren godtok ikke ruten eller kvitteringen.',
    },
  },
  revert: {
    action: 'Angre endringen',
    title: 'Angre endringen?',
    message: 'Du får tilbake versjonen som sist ble synkronisert, og det du har endret siden, går tapt.',
  },
  kinds: {
    profile: 'Profil',
    vehicle: 'Kjøretøy',
    recipient: 'Mottaker',
    favourite: 'Favoritt',
    agreedRate: 'Avtalt sats',
    trip: 'Tur',
    suggestion: 'Forslag',
    expense: 'Utlegg',
    report: 'Rapport',
  },
  toast: { message: 'En endring kunne ikke synkroniseres. Den er lagret på telefonen.', action: 'Vis' },
  restore: {
    title: 'Henter kjøreboken din',
    message: 'Dette skjer én gang på hver telefon. Etterpå virker Veilogg også uten nett.',
    percent: '{{percent}}\u00a0%',
    interrupted: 'Nedlastingen har stoppet. Den fortsetter herfra når vi får kontakt med serveren.',
  },
};
