import type { en } from './en';

export const nb: typeof en = {
  progress: '{{stepNumber}} av {{stepCount}}',
  driver: {
    title: 'Du og bilen din',
    description: 'Dette står på rapportene dine. Navn og adresse må med for at godtgjørelsen skal være skattefri.',
    addressPlaceholder: 'Gate, postnummer og sted',
  },
  recipient: {
    title: 'Sats og mottaker',
    description: 'Hvem skal ha rapportene dine? Ingenting sendes før du selv sender det.',
    employerName: 'Navn på arbeidsgiver',
    accountantName: 'Navn på regnskapsfører',
    email: 'E-postadresse for rapporter',
    otherRate: 'Arbeidsgiveren min betaler en annen sats',
    standardRate: 'Standardsatsen er {{rate}} per km.',
  },
  location: {
    title: 'Posisjon og batteri',
    description: 'Veilogg måler turene dine med GPS. I neste steg tillater du nøyaktig posisjon når appen er i bruk.',
    onlyTrips: 'Bare fra Start til Stopp',
    onlyTripsHint: 'Posisjonen din leses aldri mellom turene.',
    private: 'Ingen kan følge deg',
    privateHint: 'Arbeidsgiveren ser bare rapportene du sender.',
    battery: 'GPS bruker mer batteri',
    batteryHint: 'Mye GPS-bruk tapper batteriet raskere enn vanlig. Lad telefonen på lange turer.',
  },
  background: {
    title: 'Legg bort telefonen',
    description:
      'Veilogg henter posisjonen din for å registrere en tur du har startet, også når appen er lukket eller ikke er i bruk.',
    always: 'Tillat posisjon «Alltid»',
    alwaysHint: 'Da fortsetter registreringen med skjermen av, eller mens du bruker en kartapp.',
    notifications: 'Tillat varsler',
    notificationsHint: 'Vi sier fra hvis du glemmer å stoppe en tur, eller å sende forrige måneds rapport.',
    denied: 'Posisjon er ikke tillatt, så turer kan ikke registreres. Du kan fortsatt legge dem inn manuelt.',
    skip: 'Ikke nå',
  },
};
