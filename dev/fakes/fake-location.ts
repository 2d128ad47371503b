import type { Position } from '@veilogg/domain/records';
import { Drive } from '@veilogg/domain/test/drives';
import type { Fix } from '@veilogg/domain/track';
import type {
  FixHandler,
  LocationAccess,
  LocationAdapter,
  LocationPermission,
  LocationUpdateOptions,
} from '../../mobile/src/platform/location/location.types';

export interface FakeLocation extends LocationAdapter {
  access: LocationAccess;
  /** The most that the user grants when prompted. */
  promptAnswer: Exclude<LocationPermission, 'undetermined'>;
  /** Null while no updates run. */
  activeUpdates: LocationUpdateOptions | null;
  latestFix: Fix | null;
  /** Delivers one batch if updates run, and advances the clock to the batch's newest fix. */
  deliverFixes: (fixes: Fix[]) => Promise<void>;
  /** Drives from the first waypoint through the others, starting now. */
  driveRoute: (waypoints: Position[], speedKmh?: number) => Promise<void>;
}

interface AdjustableClock {
  getNowMs: () => number;
  advanceBy: (durationMs: number) => void;
}

export function createFakeLocation(clock: AdjustableClock): FakeLocation {
  let handleFixes: FixHandler | undefined;
  const location: FakeLocation = {
    access: { permission: 'always', isPrecise: true, isServiceEnabled: true },
    promptAnswer: 'always',
    activeUpdates: null,
    latestFix: null,
    getAccess: async () => ({ ...location.access }),
    getLatestFix: async () => location.latestFix,
    async requestForegroundPermission() {
      if (location.access.permission !== 'undetermined') return;
      location.access.permission = location.promptAnswer === 'denied' ? 'denied' : 'whileUsing';
    },
    async requestBackgroundPermission() {
      if (location.access.permission === 'whileUsing' && location.promptAnswer === 'always') {
        location.access.permission = 'always';
      }
    },
    setFixHandler(handler) {
      handleFixes = handler;
    },
    async startUpdates(options) {
      location.activeUpdates = options;
    },
    async stopUpdates() {
      location.activeUpdates = null;
    },
    async deliverFixes(fixes) {
      const newestMs = fixes.reduce((maxMs, fix) => Math.max(maxMs, fix.timestampMs), 0);
      clock.advanceBy(Math.max(0, newestMs - clock.getNowMs()));
      location.latestFix = fixes.find((fix) => fix.timestampMs === newestMs) ?? location.latestFix;
      if (location.activeUpdates) await handleFixes?.(fixes);
    },
    async driveRoute([start, ...targets], speedKmh = 60) {
      const drive = new Drive({ start, startMs: clock.getNowMs(), intervalS: 2 });
      targets.forEach((target) => drive.driveTo(target, speedKmh));
      await location.deliverFixes(drive.fixes);
    },
  };
  return location;
}
