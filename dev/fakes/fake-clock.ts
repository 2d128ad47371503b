import type { Instant } from '@veilogg/domain/records';
import type { Clock } from '../../mobile/src/platform/clock/clock.types';

export interface FakeClock extends Clock {
  advanceBy(durationMs: number): void;
  setNow(now: Instant): void;
}

/** Stands still at `startedAt`; without it, follows the real time. */
export function createFakeClock(startedAt?: Instant): FakeClock {
  let offsetMs = 0;

  function getNowMs(): number {
    return (startedAt === undefined ? Date.now() : Date.parse(startedAt)) + offsetMs;
  }

  function advanceBy(durationMs: number): void {
    offsetMs += durationMs;
  }

  return { getNowMs, advanceBy, setNow: (now) => advanceBy(Date.parse(now) - getNowMs()) };
}
