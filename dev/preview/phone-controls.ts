import { Drive } from '@veilogg/domain/test/drives';
import type { LocationAccess } from '../../mobile/src/platform/location/location.types';
import { listDrivePoints } from '../demo/drive-points';
import { DEMO_DRIVES } from '../demo/drives';
import { DEMO_OFFICE } from '../demo/places';
import type { FakeHeadlessServices } from '../fakes/create-fake-headless-services';

const BATCHES_PER_DRIVE = 12;
const BATCH_INTERVAL_MS = 60;
const STANDSTILL_MINUTES = 20;

const FULL_ACCESS: LocationAccess = { permission: 'always', isPrecise: true, isServiceEnabled: true };

export const LOCATION_SETTINGS = {
  always: FULL_ACCESS,
  whileUsing: { ...FULL_ACCESS, permission: 'whileUsing' },
  denied: { ...FULL_ACCESS, permission: 'denied' },
  undetermined: { ...FULL_ACCESS, permission: 'undetermined' },
  approximate: { ...FULL_ACCESS, isPrecise: false },
  switchedOff: { ...FULL_ACCESS, isServiceEnabled: false },
} satisfies Record<string, LocationAccess>;

export type LocationSetting = keyof typeof LOCATION_SETTINGS;
export type DriveName = keyof typeof DEMO_DRIVES;

/** What happens to a phone from outside the app. */
export interface PhoneControls {
  driveRoute: (driveName: DriveName) => Promise<void>;
  /** Stands for long enough to trigger auto-pause. */
  parkCar: () => Promise<void>;
  setAirplaneMode: (isEnabled: boolean) => void;
  setLocation: (setting: LocationSetting) => void;
}

export function createPhoneControls({ appState, clock, location, network }: FakeHeadlessServices): PhoneControls {
  return {
    async driveRoute(driveName) {
      const fixes = listDrivePoints(DEMO_DRIVES[driveName], clock.getNowMs());
      const batchSize = Math.ceil(fixes.length / BATCHES_PER_DRIVE);
      for (let index = 0; index < fixes.length; index += batchSize) {
        await location.deliverFixes(fixes.slice(index, index + batchSize));
        await new Promise((resolve) => setTimeout(resolve, BATCH_INTERVAL_MS));
      }
    },
    async parkCar() {
      const { lat, lng } = location.latestFix ?? DEMO_OFFICE;
      const drive = new Drive({ start: { lat, lng }, startMs: clock.getNowMs(), intervalS: 10 });
      await location.deliverFixes(drive.stand(STANDSTILL_MINUTES).fixes);
    },
    setAirplaneMode: (isEnabled) => network.setConnected(!isEnabled),
    setLocation(setting) {
      location.access = { ...LOCATION_SETTINGS[setting] };
      appState.enterForeground();
    },
  };
}
