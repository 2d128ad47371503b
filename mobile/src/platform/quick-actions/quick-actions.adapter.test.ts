import { addListener, setItems } from 'expo-quick-actions';
import { NativeModules, Platform } from 'react-native';
import { createQuickActionsAdapter } from './quick-actions.adapter';

jest.mock('expo-quick-actions', () => ({ initial: { id: 'start' }, setItems: jest.fn(), addListener: jest.fn() }));
NativeModules.SettingsManager = { getConstants: () => ({ settings: { launchQuickActionId: 'stop' } }) };

test('setActions names each icon as an SF Symbol', async () => {
  await createQuickActionsAdapter().setActions([{ id: 'start', title: 'Start trip', symbolName: 'play.fill' }]);

  expect(setItems).toHaveBeenCalledWith([{ id: 'start', title: 'Start trip', icon: 'symbol:play.fill' }]);
});

test('reports the launch action to the first subscriber only', () => {
  const adapter = createQuickActionsAdapter();
  const listener = jest.fn();

  adapter.subscribeToActions(listener);
  adapter.subscribeToActions(listener);

  expect(listener.mock.calls).toEqual([[Platform.OS === 'ios' ? 'stop' : 'start']]);
});

test('reports an action that is chosen while the app runs', () => {
  const listener = jest.fn();
  createQuickActionsAdapter().subscribeToActions(listener);

  jest.mocked(addListener).mock.lastCall?.[0]({ id: 'stop', title: 'Stop trip' });

  expect(listener).toHaveBeenLastCalledWith('stop');
});
