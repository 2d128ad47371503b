import type { HelpArticle } from '../help-article';
import { SOURCE_URLS } from '../source-urls';

export const workTravel: HelpArticle = {
  title: 'Work travel or commuting?',
  summary: 'Which trips to mark as Work.',
  sections: [
    {
      heading: 'Mark as Work',
      paragraphs: ['Only work travel (yrkesreise) gives a tax-free allowance. As a rule, that is driving:'],
      bullets: [
        'between home and a workplace that is not fixed, such as a customer you seldom visit',
        'between two workplaces, when at least one of them is not fixed',
        'to and from a job that requires you to stay overnight, but not visits home along the way',
        'to your fixed workplace, when you are called in outside normal hours',
        'to your fixed workplace, when the job regularly requires you to carry equipment by car',
        'via your fixed workplace to a job elsewhere, when you stop briefly and do no ordinary work there',
      ],
    },
    {
      heading: 'Mark as Private',
      paragraphs: [
        'Driving between home and a fixed workplace, or between two fixed workplaces, is commuting (arbeidsreise). If your employer pays for it, the payment is taxed as wages.',
      ],
    },
    {
      heading: 'What is a fixed workplace?',
      paragraphs: [
        'The place where you normally work, and any place where you work or report for duty for more than two weeks in a row.',
        'A place where you work at most 10 days a year is not fixed. Nor is a separate venue for a meeting or course that you attend.',
        'The rules are in FSFIN §§ 6-44-11 to 6-44-13. If in doubt, ask your employer or the Tax Administration.',
      ],
    },
  ],
  links: [{ label: 'Skatte-ABC on work travel and commuting', url: SOURCE_URLS.travelClassification }],
};

export const claimContents: HelpArticle = {
  title: 'What a claim must hold',
  summary: 'The details that the regulation asks for.',
  sections: [
    {
      heading: 'Required details',
      paragraphs: [
        'Reports follow skattebetalingsforskriften § 5-6-12. For the allowance to be tax-free, a claim must show:',
      ],
      bullets: [
        'your name, address and signature',
        'the dates of departure and return for each trip',
        'the purpose, and any event you attended',
        'the route: start, end, local driving and the reason for any detour',
        'the total distance, which may come from a GPS logbook',
        'the name of each passenger you claim for',
      ],
    },
    {
      heading: 'What you fill in',
      paragraphs: [
        'Veilogg records dates, places and distance. You add the purpose, the passengers, and a route note if you made a detour. Be specific: “Site meeting at Eksempel Bygg” says more than “Meeting”.',
      ],
    },
    {
      heading: 'Receipts',
      paragraphs: [
        'Tolls and parking need no receipt when the claim gives the trip’s clock times, as your reports do. Attach a receipt for ferries and other expenses. Your employer may ask for more.',
      ],
    },
    {
      heading: 'Changes after sending',
      paragraphs: [
        'A sent report never changes, and a trip is claimed only once. If you edit a reported trip, the report is marked “changed after sending”, and you can send a correction that shows the difference.',
      ],
    },
  ],
  links: [{ label: 'Skatte-ABC on car allowance', url: SOURCE_URLS.carAllowance }],
};

export const taxFreePart: HelpArticle = {
  title: 'The tax-free part',
  summary: 'Why some of the allowance is taxed.',
  sections: [
    {
      heading: 'Two different rates',
      paragraphs: [
        'What you are paid per kilometre is agreed with your employer. The tax authorities set how much of it is tax-free. The rest is taxed as wages, so you may receive less than the report’s total.',
        'Each report splits the allowance into a tax-free and a taxable part, ready for payroll.',
      ],
    },
    {
      heading: 'Supplements and expenses',
      paragraphs: [
        'The standard supplements for passengers, a trailer, and forest or construction roads are tax-free. So are tolls, parking and ferry fares that are refunded for work travel.',
      ],
    },
    {
      heading: 'If your employer pays another rate',
      paragraphs: [
        'Add it under Rates in Settings, with the date it applies from. Each trip uses the rate that was valid on the day it started. Trips that are already reported keep their amount.',
      ],
    },
  ],
  links: [{ label: 'Skatte-ABC on car allowance', url: SOURCE_URLS.carAllowance }],
};
