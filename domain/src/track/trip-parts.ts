import { type Fix, sliceByTime } from './fix';
import { getDurationMs, getSpan } from './motion';
import { findStandstills, isPause, MAX_PAUSE_WITHIN_TRIP_MS, type Standstill } from './standstills';
import { listSegments } from './track-length';

export interface RecordingOptions {
  startedAtMs: number;
  stoppedAtMs: number;
  /** Without auto-pause, the recording is one trip from Start to Stop. */
  hasAutoPause: boolean;
}

/** The part of a recording that becomes one trip. */
export interface TripPart {
  /** Never empty. */
  fixes: Fix[];
  standstills: Standstill[];
  startedAtMs: number;
  endedAtMs: number;
  /** The pause that ended the trip. Null if Stop did. */
  finalPause: Standstill | null;
  /** The time without a good fix after Start, for the first part, and before Stop, for the last. Otherwise 0. */
  silenceBeforeMs: number;
  silenceAfterMs: number;
}

/** A Stop that comes hours after the last fix was forgotten, and says nothing about the arrival. */
function getStopTimeMs(lastFix: Fix, { stoppedAtMs, hasAutoPause }: RecordingOptions): number {
  const wasForgotten = hasAutoPause && stoppedAtMs - lastFix.timestampMs > MAX_PAUSE_WITHIN_TRIP_MS;
  return wasForgotten ? lastFix.timestampMs : Math.max(stoppedAtMs, lastFix.timestampMs);
}

/** Divides a recording's good fixes, which must not be empty, at the pauses that belong to no trip. */
export function splitIntoTripParts(fixes: Fix[], options: RecordingOptions): TripPart[] {
  const { from: firstFix, to: lastFix } = getSpan(fixes);
  const standstills = findStandstills(fixes);
  const pauses = options.hasAutoPause ? standstills.filter(isPause) : [];
  const finalPause = pauses.find((pause) => pause.to === lastFix) ?? null;
  const initialPause = pauses.find((pause) => pause.from === firstFix && pause !== finalPause) ?? null;
  const longPauses = pauses.filter(
    (pause) => pause !== initialPause && pause !== finalPause && getDurationMs(pause) > MAX_PAUSE_WITHIN_TRIP_MS,
  );

  return listSegments([initialPause, ...longPauses, finalPause]).map(({ from: pauseBefore, to: pauseAfter }, index) => {
    const startedAtMs = pauseBefore?.to.timestampMs ?? options.startedAtMs;
    const endedAtMs = pauseAfter?.from.timestampMs ?? getStopTimeMs(lastFix, options);
    return {
      fixes: sliceByTime(fixes, startedAtMs, endedAtMs),
      standstills: standstills.filter(({ from, to }) => from.timestampMs >= startedAtMs && to.timestampMs <= endedAtMs),
      startedAtMs,
      endedAtMs,
      finalPause: pauseAfter,
      silenceBeforeMs: index === 0 ? firstFix.timestampMs - options.startedAtMs : 0,
      silenceAfterMs: index === longPauses.length ? options.stoppedAtMs - lastFix.timestampMs : 0,
    };
  });
}
