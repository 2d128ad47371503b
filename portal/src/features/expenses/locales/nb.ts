import type { en } from './en';

export const nb: typeof en = {
  title: 'Utlegg',
  add: 'Legg til utlegg',
  edit: 'Rediger utlegg',
  kind: 'Type',
  kinds: { parking: 'Parkering', toll: 'Bom', ferry: 'Ferje', other: 'Annet' },
  amount: 'Beløp (kr)',
  date: 'Dato',
  note: 'Notat',
  blankAmount: 'Mangler beløp',
  deletionMessage: 'Utlegget og kvitteringen slettes for godt.',
  receipt: {
    label: 'Kvittering',
    attached: 'Har kvittering',
    drop: 'Slipp en kvittering her, eller velg et bilde',
    dropToAdd: 'Slipp en kvittering for å legge til et utlegg',
    remove: 'Fjern kvitteringen',
    notUploaded: 'Kvitteringen er ikke lastet opp ennå. Åpne Veilogg på telefonen som tok bildet.',
    errors: {
      tooMany: 'Legg til én kvittering om gangen.',
      tooLarge: 'Filen er større enn {{maxSizeMb}} MB. Velg et mindre bilde.',
      unreadable: 'Filen er ikke et bilde som kan leses. Bruk JPEG, PNG eller WebP, eller et skjermbilde av en PDF.',
    },
  },
};
