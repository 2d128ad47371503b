import * as Haptics from 'expo-haptics';
import type { HapticsAdapter } from './haptics.types';

export const hapticsAdapter: HapticsAdapter = {
  signalSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
