import type { HelpArticle } from '../help-article';
import { SOURCE_URLS } from '../source-urls';

export const privacy: HelpArticle = {
  title: 'Privacy',
  summary: 'What we keep, and who sees it.',
  sections: [
    {
      heading: 'What we keep',
      paragraphs: ['This is stored on your phone and on our server until you delete it, and is encrypted in transit:'],
      bullets: [
        'your e-mail address, name, postal address, employer and employee number',
        'your vehicles, recipients, favourites and rates',
        'your work and private trips, with positions, times, addresses, purposes and passengers’ names',
        'your expenses, receipt photos and reports',
      ],
    },
    {
      heading: 'Your employer',
      paragraphs: [
        'Recipients have no account and cannot follow you. They see only the reports that you send. Private trips are left out; if you choose to include them, only the date and the distance are shown.',
      ],
    },
    {
      heading: 'Other parties',
      paragraphs: [
        'Veilogg has no advertising or analytics. Addresses are looked up on our own server. Maps come from Mapbox, which sees your IP address and which map areas you view; its telemetry is switched off. In the web portal, Mapbox also counts each map load. Reports and sign-in codes pass through our e-mail provider.',
      ],
    },
    {
      heading: 'Export and deletion',
      paragraphs: [
        'In Settings you can export all your data, or delete your account. Deleting removes everything from our server at once, and from each phone as soon as it connects. Reports that you have sent stay with their recipients.',
      ],
    },
  ],
};

export const credits: HelpArticle = {
  title: 'Data credits',
  summary: 'Where addresses, tolls and maps come from.',
  sections: [
    {
      heading: 'Sources',
      bullets: [
        'Toll stations and ferry quays: contains data from Statens vegvesen, under the Norwegian Licence for Open Government Data (NLOD)',
        'Addresses: © Kartverket, under CC BY 4.0',
        'Town names: GeoNames, under CC BY 4.0',
        'Maps: © Mapbox and © OpenStreetMap contributors',
      ],
    },
    {
      heading: 'Our changes',
      paragraphs: [
        'We have converted the data from Statens vegvesen, Kartverket and GeoNames to our own format, and they are not responsible for the result. Toll prices are list prices, so check them against what you paid.',
      ],
    },
  ],
  links: [
    { label: 'NLOD', url: SOURCE_URLS.nlod },
    { label: 'CC BY 4.0', url: SOURCE_URLS.ccBy },
    { label: 'OpenStreetMap', url: SOURCE_URLS.openStreetMap },
  ],
};
