import { MINUTE_MS } from '../format';
import { SIGNAL_WARNINGS, type SignalWarning } from '../records';
import { type Fix, sliceByTime } from './fix';
import { endsOnSameSpot, getSpan, isGap, sliceSpan } from './motion';
import { MIN_STANDSTILL_MS, type Standstill } from './standstills';
import { listSegments } from './track-length';
import type { TripPart } from './trip-parts';
import { startsWithHalt } from './walking';

/** Longer silence after Start or before Stop may hide driving. */
const MAX_END_SILENCE_MS = MINUTE_MS;

/** A phone indoors has a poor signal, which costs no distance while the car is parked. */
function countMovingFixes(fixes: Fix[], standstills: Standstill[]): number {
  const standingFixes = standstills.flatMap((standstill) => sliceSpan(fixes, standstill));
  return fixes.length - standingFixes.length;
}

/** True when the phone left the spot without a signal or without a clear halt: it may still have been in the car. */
function mayHideDriving(standstillFixes: Fix[]): boolean {
  const { from } = getSpan(standstillFixes);
  const exit = listSegments(standstillFixes).find(({ to }) => !endsOnSameSpot({ from, to }));
  return exit !== undefined && (isGap(exit) || !startsWithHalt(standstillFixes, MIN_STANDSTILL_MS));
}

/** `receivedFixes` are the recording's sorted fixes, including the discarded ones. */
export function listSignalWarnings(part: TripPart, receivedFixes: Fix[], goodFixes: Fix[]): SignalWarning[] {
  const { fixes, standstills, startedAtMs, endedAtMs, silenceBeforeMs, silenceAfterMs } = part;
  const receivedCount = countMovingFixes(sliceByTime(receivedFixes, startedAtMs, endedAtMs), standstills);
  const keptCount = countMovingFixes(fixes, standstills);
  const finalStandstill = part.finalPause ?? standstills.find(({ to }) => to === fixes.at(-1));
  const hasUncertainArrival = finalStandstill !== undefined && mayHideDriving(sliceSpan(goodFixes, finalStandstill));
  const isRaised: Record<SignalWarning, boolean> = {
    weak_signal: keptCount > 0 && keptCount < receivedCount / 2,
    missing_start: silenceBeforeMs > MAX_END_SILENCE_MS,
    missing_end: silenceAfterMs > MAX_END_SILENCE_MS || hasUncertainArrival,
  };
  return SIGNAL_WARNINGS.filter((warning) => isRaised[warning]);
}
