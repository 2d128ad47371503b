import type { Scene } from '../scene';

export const SCENES: Scene[] = [
  {
    name: 'favourites',
    async run(phone) {
      const { common, favourites } = phone.texts;
      await phone.pressControl(common.tabs.Settings);
      await phone.pressText(favourites.title);
      await phone.captureScreen('favourites');
      await phone.pressText('Eksempel Bygg AS');
      await phone.captureScreen('favourite-editor');
      await phone.pressControl(common.back);

      await phone.pressControl(favourites.add);
      await phone.fillField(favourites.name, 'Eksempel Elektro');
      await phone.fillField(favourites.address, 'Kolbotn');
      await phone.waitForText('Kolbotnveien 30, Kolbotn');
      await phone.captureScreen('favourite-address-search');
    },
  },
];
