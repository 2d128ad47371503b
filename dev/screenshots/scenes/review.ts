import type { Scene } from '../scene';

export const SCENES: Scene[] = [
  {
    name: 'review',
    async run(phone) {
      const { review } = phone.texts;
      await phone.pressControl(/^6 /);
      await phone.waitForText(review.needsAnswer);
      await phone.captureScreen('review');
      await phone.fillField(phone.texts.trips.fields.purpose, 'Befaring');
      await phone.pressControl(review.showTrips);
      await phone.captureScreen('review-trips');
      await phone.pressControl(review.confirmAll);
      await phone.waitForText(review.doneTitle);
      await phone.captureScreen('review-done');
    },
  },
];
