import type { Scene } from '../scene';

export const SCENES: Scene[] = [
  {
    name: 'onboarding',
    account: 'new',
    async run(phone) {
      const { common, favourites, onboarding, settings } = phone.texts;
      await phone.captureScreen('onboarding-1-driver');
      await phone.fillField(settings.profile.name, 'Test Sjåfør');
      await phone.fillField(settings.profile.postalAddress, 'Eksempelveien 2, 0150 Oslo');
      await phone.fillField(settings.vehicles.regNo, 'AB 12345');
      await phone.pressControl(common.continue);

      await phone.fillField(onboarding.recipient.employerName, 'Eksempel AS');
      await phone.fillField(onboarding.recipient.email, 'lonn@example.com');
      await phone.captureScreen('onboarding-2-recipient');
      await phone.pressControl(common.continue);

      await phone.waitForText(onboarding.location.title);
      await phone.captureScreen('onboarding-3-location');
      await phone.pressControl(common.continue);

      await phone.waitForText(onboarding.background.title);
      await phone.captureScreen('onboarding-4-background');
      await phone.pressControl(common.continue);

      await phone.pressControl(common.tabs.Settings);
      await phone.pressText(favourites.title);
      await phone.captureScreen('favourites-empty');
    },
  },
];
