import type { Phone, Scene } from '../scene';

/** Makes the server reject the driver's profile, by blanking its name on the way. */
function corruptPushedProfile(phone: Phone): Promise<void> {
  return phone.page.evaluate(() => {
    window.preview.services.http.interceptors.request.use((config) => {
      if (config.url === '/sync/push') config.data.mutations[0].record.displayName = '';
      return config;
    });
  });
}

export const SCENES: Scene[] = [
  {
    name: 'sync-status',
    async run(phone) {
      const { common, settings, sync } = phone.texts;
      await phone.pressControl(common.tabs.Settings);
      await phone.pressText(sync.summary.synced);
      await phone.captureScreen('sync-status');
      await phone.pressControl(common.back);

      await phone.page.evaluate(() => window.preview.controls.setAirplaneMode(true));
      await phone.pressText('Demo Sjåfør');
      await phone.fillField(settings.profile.employeeNumber, '42');
      await phone.pressControl(common.save);
      await phone.pressText(sync.summary.pending_one.replace('{{count}}', '1'));
      await phone.captureScreen('sync-offline');

      await corruptPushedProfile(phone);
      await phone.page.evaluate(() => window.preview.controls.setAirplaneMode(false));
      await phone.waitForText(sync.failed.title);
      await phone.captureScreen('sync-failed');
    },
  },
];
