import type { en } from './en';

export const nb: typeof en = {
  kind: { parking: 'Parkering', toll: 'Bom', ferry: 'Ferje', other: 'Annet' },
  list: {
    title: 'Utlegg',
    add: 'Legg til utlegg',
    blankAmount: 'Mangler beløp',
    notClaimed: 'Utlegg på en privat tur blir ikke med i rapporten.',
  },
  editor: {
    title: 'Utlegg',
    newTitle: 'Nytt utlegg',
    kind: 'Type utlegg',
    amount: 'Beløp',
    currency: 'kr',
    date: 'Dato',
    note: 'Merknad',
    notePlaceholder: 'Hvor, eller til hva',
    delete: 'Slett utlegget',
  },
  receipt: {
    title: 'Kvittering',
    image: 'Bilde av kvitteringen',
    camera: 'Kamera',
    library: 'Bilder',
    remove: 'Fjern bildet',
    required: 'Denne typen utlegg krever kvittering. Den legges ved rapporten.',
    optional: 'Valgfritt for dette utlegget. Kvitteringen legges ved rapporten.',
    cameraDenied: 'Veilogg har ikke tilgang til kameraet. Gi tilgang i innstillingene, eller velg et bilde.',
    pickFailed: 'Bildet kunne ikke brukes. Prøv igjen, eller velg et annet.',
    unavailable: 'Kvitteringen ligger ikke på denne telefonen ennå. Koble til internett for å hente den.',
  },
  deletion: { title: 'Slette utlegget?', message: 'En eventuell kvittering slettes også. Dette kan ikke angres.' },
};
