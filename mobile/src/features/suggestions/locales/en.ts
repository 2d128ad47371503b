export const en = {
  title: 'Suggestions',
  accept: 'Accept',
  acceptAll: 'Accept all',
  acceptCertain: 'Accept the certain ones',
  dismiss: 'Dismiss',
  noFare: 'No fare',
  denyFerry: 'I did not take a ferry',
  uncertain: 'Uncertain: did you drive here?',
  askAmount: 'Added. What did it cost?',
  enterAmount: 'Enter the amount',
};
