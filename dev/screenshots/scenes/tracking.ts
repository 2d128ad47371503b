import type { LocationSetting } from '../../preview/phone-controls';
import type { Scene } from '../scene';

const LIMITED_LOCATION_SETTINGS: Record<string, LocationSetting> = {
  'home-location-denied': 'denied',
  'home-location-off': 'switchedOff',
  'home-location-approximate': 'approximate',
  'home-location-while-using': 'whileUsing',
};

export const SCENES: Scene[] = [
  {
    name: 'home',
    async run(phone) {
      await phone.waitForText(phone.texts.tracking.shortcuts.addTrip);
      await phone.captureScreen('home');
      for (const [screenName, setting] of Object.entries(LIMITED_LOCATION_SETTINGS)) {
        await phone.page.evaluate((value) => window.preview.controls.setLocation(value), setting);
        await phone.captureScreen(screenName);
      }
    },
  },
  {
    name: 'home-recording',
    async run(phone) {
      const { start, recording } = phone.texts.tracking;
      await phone.pressControl(start);
      await phone.waitForText(recording.status.searching);
      await phone.captureScreen('home-searching');

      await phone.page.evaluate(() => window.preview.controls.driveRoute('buildingSite'));
      await phone.waitForText(/^0:[1-9]\d:\d\d$/);
      await phone.captureScreen('home-recording');

      await phone.page.evaluate(() => window.preview.services.clock.advanceBy(3 * 60_000));
      await phone.waitForText(recording.status.noSignal);
      await phone.captureScreen('home-no-signal');

      await phone.page.evaluate(() => window.preview.controls.parkCar());
      await phone.waitForText(recording.status.paused);
      await phone.captureScreen('home-paused');
    },
  },
];
