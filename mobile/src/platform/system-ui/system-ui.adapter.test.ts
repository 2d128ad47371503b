import { preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance, BackHandler } from 'react-native';
import { systemUiAdapter } from './system-ui.adapter';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

describe('systemUiAdapter', () => {
  it('keeps the splash screen from the moment it is imported', () => {
    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['dark', 'dark'],
    ['system', 'auto'],
  ] as const)('maps the appearance %s to the colour scheme %s', (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    systemUiAdapter.setAppearance(appearance);
    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });

  it('consumes an intercepted back action', () => {
    const addEventListener: jest.SpyInstance = jest.spyOn(BackHandler, 'addEventListener');
    const listener = jest.fn();
    systemUiAdapter.interceptBackAction(listener);
    expect(addEventListener.mock.lastCall[1]()).toBe(true);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
