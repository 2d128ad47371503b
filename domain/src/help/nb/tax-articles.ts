import type { HelpArticle } from '../help-article';
import { SOURCE_URLS } from '../source-urls';

export const workTravel: HelpArticle = {
  title: 'Yrkesreise eller arbeidsreise?',
  summary: 'Hvilke turer du merker som Jobb.',
  sections: [
    {
      heading: 'Merk som Jobb',
      paragraphs: ['Bare yrkesreiser gir skattefri godtgjørelse. Som hovedregel er det kjøring:'],
      bullets: [
        'mellom hjemmet og et arbeidssted som ikke er fast, for eksempel en kunde du sjelden besøker',
        'mellom to arbeidssteder, når minst ett av dem ikke er fast',
        'til og fra et oppdrag som krever overnatting, men ikke besøk hjemme underveis',
        'til fast arbeidssted, når du blir tilkalt utenom vanlig arbeidstid',
        'til fast arbeidssted, når jobben regelmessig krever at du frakter utstyr med bil',
        'via fast arbeidssted til et oppdrag, når stoppet er kort og du ikke gjør vanlig arbeid der',
      ],
    },
    {
      heading: 'Merk som Privat',
      paragraphs: [
        'Kjøring mellom hjemmet og fast arbeidssted, eller mellom to faste arbeidssteder, er arbeidsreise. Hvis arbeidsgiveren betaler for den, skattlegges beløpet som lønn.',
      ],
    },
    {
      heading: 'Hva er et fast arbeidssted?',
      paragraphs: [
        'Stedet der du normalt jobber, og ethvert sted der du jobber eller møter opp i mer enn to uker i strekk.',
        'Et sted der du jobber høyst 10 dager i året, er ikke fast. Det er heller ikke et særskilt sted for møter eller kurs du deltar på.',
        'Reglene står i FSFIN §§ 6-44-11 til 6-44-13. Spør arbeidsgiveren din eller Skatteetaten hvis du er i tvil.',
      ],
    },
  ],
  links: [{ label: 'Skatte-ABC om yrkesreiser og arbeidsreiser', url: SOURCE_URLS.travelClassification }],
};

export const claimContents: HelpArticle = {
  title: 'Krav til reiseregningen',
  summary: 'Opplysningene forskriften ber om.',
  sections: [
    {
      heading: 'Dette må være med',
      paragraphs: [
        'Rapportene følger skattebetalingsforskriften § 5-6-12. For at godtgjørelsen skal være skattefri, må reiseregningen vise:',
      ],
      bullets: [
        'navnet, adressen og underskriften din',
        'dato for avreise og hjemkomst for hver tur',
        'formålet, og hvilket arrangement du eventuelt deltok på',
        'reiseruten: start, slutt, lokal kjøring og årsaken til eventuelle omkjøringer',
        'samlet distanse, som kan komme fra en GPS-basert kjørebok',
        'navnet på hver passasjer du krever tillegg for',
      ],
    },
    {
      heading: 'Dette fyller du ut',
      paragraphs: [
        'Veilogg registrerer datoer, steder og avstand. Du legger til formål, passasjerer og en merknad til ruten hvis du kjørte en omvei. Vær konkret: «Byggemøte hos Eksempel Bygg» sier mer enn «Møte».',
      ],
    },
    {
      heading: 'Kvitteringer',
      paragraphs: [
        'Bompenger og parkering krever ikke kvittering når reiseregningen viser klokkeslett for turen, slik rapportene dine gjør. Legg ved kvittering for ferje og andre utlegg. Arbeidsgiveren din kan be om mer.',
      ],
    },
    {
      heading: 'Endringer etter sending',
      paragraphs: [
        'En sendt rapport endres aldri, og en tur kreves bare én gang. Redigerer du en rapportert tur, merkes rapporten «endret etter sending», og du kan sende en korreksjon som viser differansen.',
      ],
    },
  ],
  links: [{ label: 'Skatte-ABC om bilgodtgjørelse', url: SOURCE_URLS.carAllowance }],
};

export const taxFreePart: HelpArticle = {
  title: 'Den skattefrie delen',
  summary: 'Hvorfor noe av godtgjørelsen skattlegges.',
  sections: [
    {
      heading: 'To ulike satser',
      paragraphs: [
        'Hva du får per kilometer, avtaler du med arbeidsgiveren. Skattemyndighetene bestemmer hvor mye av det som er skattefritt. Resten skattlegges som lønn, så du kan få utbetalt mindre enn summen i rapporten.',
        'Hver rapport deler godtgjørelsen i en skattefri og en skattepliktig del, klar for lønnskjøringen.',
      ],
    },
    {
      heading: 'Tillegg og utlegg',
      paragraphs: [
        'Standardtilleggene for passasjer, tilhenger og skogs- og anleggsvei er skattefrie. Det samme gjelder bompenger, parkering og ferjebilletter som du får dekket på yrkesreise.',
      ],
    },
    {
      heading: 'Hvis arbeidsgiveren betaler en annen sats',
      paragraphs: [
        'Legg den inn under Satser i Innstillinger, med datoen den gjelder fra. Hver tur bruker satsen som gjaldt den dagen turen startet. Turer som allerede er rapportert, beholder beløpet.',
      ],
    },
  ],
  links: [{ label: 'Skatte-ABC om bilgodtgjørelse', url: SOURCE_URLS.carAllowance }],
};
