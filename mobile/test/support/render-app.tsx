import { configure, render, screen, waitFor } from '@testing-library/react-native';
import { createFakeScreenServices } from '../../../dev/fakes/create-fake-services';
import { App } from '../../src/App';
import type { Services } from '../../src/platform/services';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './test-phone';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // Sync, queries and animations update the screens between a test's actions, as they do on a phone. Testing Library
  // still wraps each action in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

/** Resolves when the splash screen has given way to the first screen. */
export async function renderScreens(phone: TestPhone, overrides: Partial<Services> = {}): Promise<void> {
  const services = { ...phone.services, ...createFakeScreenServices(), ...overrides };
  const hideSplashScreen = jest.spyOn(services.systemUi, 'hideSplashScreen');
  await render(<App services={services} session={phone.session} />);
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled(), { interval: 1 });
}

export async function renderApp(options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = await createTestPhone(options);
  await renderScreens(phone);
  return phone;
}

export async function restartApp(phone: TestPhone): Promise<void> {
  await screen.unmount();
  await phone.restartProcess();
  await renderScreens(phone);
}
