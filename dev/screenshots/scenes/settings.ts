import { HELP_ARTICLES } from '@veilogg/domain/help';
import type { Phone, Scene } from '../scene';

async function capturePushedScreen(phone: Phone, rowTitle: string, screenName: string): Promise<void> {
  await phone.pressText(rowTitle);
  await phone.captureScreen(screenName);
  await phone.pressControl(phone.texts.common.back);
}

export const SCENES: Scene[] = [
  {
    name: 'settings-records',
    async run(phone) {
      const { common, settings } = phone.texts;
      await phone.pressControl(common.tabs.Settings);
      await phone.captureScreen('settings');
      await capturePushedScreen(phone, 'Demo Sjåfør', 'settings-profile');

      await phone.pressText(settings.vehicles.title);
      await phone.captureScreen('settings-vehicles');
      await capturePushedScreen(phone, settings.vehicles.add, 'settings-vehicle-editor');
      await phone.pressControl(common.back);

      await phone.pressText(settings.recipients.title);
      await phone.captureScreen('settings-recipients');
      await capturePushedScreen(phone, 'Eksempel AS', 'settings-recipient-editor');
      await phone.pressControl(common.back);

      await phone.pressText(settings.recording.accuracy);
      await phone.captureScreen('settings-accuracy');
    },
  },
  {
    name: 'settings-rates',
    async run(phone) {
      const { common, settings } = phone.texts;
      await phone.pressControl(common.tabs.Settings);
      await phone.pressText(settings.rates.title);
      await phone.captureScreen('settings-rates');
      await phone.pressText(settings.rates.add);
      await phone.fillField(settings.rates.perKm, '5,30');
      await phone.captureScreen('settings-agreed-rate');
      await phone.pressControl(common.back);
      await phone.captureScreen('settings-discard');
    },
  },
  {
    name: 'settings-help',
    async run(phone) {
      const articles = HELP_ARTICLES[phone.language];
      await phone.pressControl(phone.texts.common.tabs.Settings);
      await capturePushedScreen(phone, articles.privacy.title, 'help-privacy');
      await capturePushedScreen(phone, articles.credits.title, 'help-credits');
      await phone.pressText(phone.texts.settings.help.title);
      await phone.captureScreen('help');
      await capturePushedScreen(phone, articles.workTravel.title, 'help-work-travel');
      await capturePushedScreen(phone, articles.automation.title, 'help-automation');
    },
  },
];
