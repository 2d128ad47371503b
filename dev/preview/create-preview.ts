import { signInWithPassword } from '../../mobile/src/features/auth/services/auth.service';
import { registerRecordingTask } from '../../mobile/src/features/tracking/services/recording-task';
import { createSession } from '../../mobile/src/session/create-session';
import type { Session } from '../../mobile/src/session/session.types';
import { DEMO_LOGIN } from '../demo/login';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';
import { createFakeClock } from '../fakes/fake-clock';
import { createFakeLocalization } from '../fakes/fake-localization';
import type { FakeServer } from '../fakes/server/fake-server';
import { createDemoServer, NEW_ACCOUNT_LOGIN } from './demo-server';
import { createPhoneControls, type PhoneControls } from './phone-controls';
import type { PreviewOptions } from './preview-options';

const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';

export interface Preview {
  services: FakeServices;
  session: Session;
  controls: PhoneControls;
  /** Null against a real server. */
  server: FakeServer | null;
}

declare global {
  interface Window {
    /** For screenshot scenes and end-to-end tests. */
    preview: Preview;
  }
}

export async function createPreview(options: PreviewOptions): Promise<Preview> {
  const { api = DEFAULT_API_URL, account = 'none', now, language = navigator.language } = options;
  const clock = createFakeClock(now);
  const server = api === 'fake' ? createDemoServer(clock) : null;
  const services = createFakeServices({ backend: server?.adapter ?? api, clock });
  services.localization = createFakeLocalization([new Intl.Locale(language).language]);
  services.systemUi.setAppearance = (appearance) => {
    document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
  };
  services.files.inlineImages();

  const session = createSession(services);
  registerRecordingTask(session);
  if (account !== 'none') await signInWithPassword(session, account === 'demo' ? DEMO_LOGIN : NEW_ACCOUNT_LOGIN);
  return { services, session, controls: createPhoneControls(services), server };
}
