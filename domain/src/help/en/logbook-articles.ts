import type { HelpArticle } from '../help-article';

export const monthlyReport: HelpArticle = {
  title: 'From trip to report',
  summary: 'The month in a few minutes.',
  sections: [
    {
      heading: 'When you drive',
      steps: [
        'Press Start in the mobile app before you leave, and Stop when you arrive.',
        'Choose Work or Private, add the purpose and save. If you have no time, go back. The trip waits as Incomplete.',
        'Save the places you visit often as favourites, and their purpose is filled in next time.',
      ],
    },
    {
      heading: 'Once a month',
      steps: [
        'Open the trips to review. Veilogg proposes purposes and tolls from your earlier trips. Check them, and confirm.',
        'Open Reports and fix anything that is listed there. Incomplete trips are left out.',
        'Generate the report and send it. The recipient gets a PDF and a CSV file, and needs no account.',
      ],
    },
  ],
};

export const tolls: HelpArticle = {
  title: 'Tolls and ferries',
  summary: 'What is suggested, and what you check.',
  sections: [
    {
      heading: 'Tolls',
      paragraphs: [
        'Veilogg suggests the toll stations that your route passed. It has no link to your toll tag, so you say what you paid. With a tag agreement or an electric car, that is often less than the list price. Next time, the amount you last paid is one tap away.',
        'In some toll rings, further passages within an hour are free. This is called the hour rule, and Veilogg then offers 0 as the amount.',
      ],
    },
    {
      heading: 'Ferries',
      paragraphs: [
        'The kilometres on board are not driving, so they come off the trip, also when the ferry is free. The report shows both distances. Add the fare with a photo of the receipt.',
      ],
    },
  ],
};
