import { notificationAsync } from 'expo-haptics';
import { hapticsAdapter } from './haptics.adapter';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));

test('signalSuccess plays the success pattern', async () => {
  await hapticsAdapter.signalSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});
