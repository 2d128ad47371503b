import { MINUTE_MS } from '../format';
import { SIGNAL_WARNINGS, type SignalWarning } from '../records';
import { type Fix, sliceByTime } from './fix';
import type { Standstill } from './standstills';
import type { TripPart } from './trip-parts';

/** Longer silence after Start or before Stop may hide driving. */
const MAX_END_SILENCE_MS = MINUTE_MS;

/** A phone indoors has a poor signal, which costs no distance while the car is parked. */
function countMovingFixes(fixes: Fix[], standstills: Standstill[]): number {
  const standingFixes = standstills.flatMap(({ from, to }) => sliceByTime(fixes, from.timestampMs, to.timestampMs));
  return fixes.length - standingFixes.length;
}

/** `receivedFixes` are the recording's sorted fixes, including the discarded ones. */
export function listSignalWarnings(part: TripPart, receivedFixes: Fix[]): SignalWarning[] {
  const { fixes, standstills, startedAtMs, endedAtMs, silenceBeforeMs, silenceAfterMs } = part;
  const receivedCount = countMovingFixes(sliceByTime(receivedFixes, startedAtMs, endedAtMs), standstills);
  const keptCount = countMovingFixes(fixes, standstills);
  const isRaised: Record<SignalWarning, boolean> = {
    weak_signal: keptCount > 0 && keptCount < receivedCount / 2,
    missing_start: silenceBeforeMs > MAX_END_SILENCE_MS,
    missing_end: silenceAfterMs > MAX_END_SILENCE_MS,
  };
  return SIGNAL_WARNINGS.filter((warning) => isRaised[warning]);
}
