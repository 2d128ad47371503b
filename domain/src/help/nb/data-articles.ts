import type { HelpArticle } from '../help-article';
import { SOURCE_URLS } from '../source-urls';

export const privacy: HelpArticle = {
  title: 'Personvern',
  summary: 'Hva vi lagrer, og hvem som ser det.',
  sections: [
    {
      heading: 'Dette lagrer vi',
      paragraphs: [
        'Dette ligger på telefonen din og på serveren vår til du sletter det, og krypteres under overføring:',
      ],
      bullets: [
        'e-postadresse, navn, postadresse, arbeidsgiver og ansattnummer',
        'kjøretøy, mottakere, favoritter og satser',
        'jobbturer og private turer, med posisjoner, tider, adresser, formål og navn på passasjerer',
        'utlegg, kvitteringsbilder og rapporter',
      ],
    },
    {
      heading: 'Arbeidsgiveren din',
      paragraphs: [
        'Mottakere har ingen konto og kan ikke følge deg. De ser bare rapportene du sender. Private turer holdes utenfor. Velger du å ta dem med, vises bare dato og avstand.',
      ],
    },
    {
      heading: 'Andre parter',
      paragraphs: [
        'Veilogg har verken reklame eller analyseverktøy. Adresser slås opp på vår egen server. Kartene kommer fra Mapbox, som ser IP-adressen din og hvilke kartutsnitt du viser. Telemetrien deres er slått av. I nettportalen teller Mapbox også hver kartvisning. Rapporter og innloggingskoder går gjennom e-postleverandøren vår.',
      ],
    },
    {
      heading: 'Eksport og sletting',
      paragraphs: [
        'I Innstillinger kan du eksportere alle dataene dine eller slette kontoen. Sletting fjerner alt fra serveren vår med én gang, og fra hver telefon så snart den kobler til. Rapporter du har sendt, blir liggende hos mottakerne.',
      ],
    },
  ],
};

export const credits: HelpArticle = {
  title: 'Datakilder',
  summary: 'Hvor adresser, bomstasjoner og kart kommer fra.',
  sections: [
    {
      heading: 'Kilder',
      bullets: [
        'Bomstasjoner og ferjekaier: inneholder data under norsk lisens for offentlige data (NLOD), tilgjengeliggjort av Statens vegvesen',
        'Adresser: © Kartverket, under CC BY 4.0',
        'Stedsnavn: GeoNames, under CC BY 4.0',
        'Kart: © Mapbox og © OpenStreetMap-bidragsytere',
      ],
    },
    {
      heading: 'Våre endringer',
      paragraphs: [
        'Vi har konvertert dataene fra Statens vegvesen, Kartverket og GeoNames til vårt eget format, og de er ikke ansvarlige for resultatet. Bomtakstene er listepriser, så sjekk dem mot det du betalte.',
      ],
    },
  ],
  links: [
    { label: 'NLOD', url: SOURCE_URLS.nlod },
    { label: 'CC BY 4.0', url: SOURCE_URLS.ccBy },
    { label: 'OpenStreetMap', url: SOURCE_URLS.openStreetMap },
  ],
};
