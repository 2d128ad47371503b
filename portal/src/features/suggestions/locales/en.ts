export const en = {
  title: 'Suggestions',
  accept: 'Accept',
  acceptAll: 'Accept all',
  dismiss: 'Dismiss {{title}}',
  noFare: 'No fare for {{title}}',
  denyFerry: 'I did not take a ferry',
  uncertain: 'Uncertain: did you drive here?',
};
