export interface HapticsAdapter {
  signalSuccess: () => Promise<void>;
}
