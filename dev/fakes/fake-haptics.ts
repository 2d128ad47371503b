import type { HapticsAdapter } from '../../mobile/src/platform/haptics/haptics.types';

export interface FakeHaptics extends HapticsAdapter {
  signalCount: number;
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    signalCount: 0,
    async signalSuccess() {
      haptics.signalCount += 1;
    },
  };
  return haptics;
}
