import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../format';
import type { TrackPoint } from '../records';
import { buildTracks } from './build-tracks';
import { type Fix, sliceByTime } from './fix';
import { getDistanceM } from './geometry';
import { getDurationMs, getSpan, isSlow } from './motion';
import { getTrackLengthM, listSegments } from './track-length';

const MAX_PAUSE_MS = 12 * HOUR_MS;
/** Later fixes can still change a point that is this recent. */
const UNSETTLED_MS = MINUTE_MS;
/** Slow movement may yet turn out to be a walk, so it stays unsettled for longer. */
const UNSETTLED_SLOW_MS = 45 * MINUTE_MS;
/** Long enough for a departing car to show as driving. */
const PAUSED_CHECKPOINT_INTERVAL_MS = 3 * MINUTE_MS;
const MIN_UPDATE_DISTANCE_M = 20;
const MAX_UPDATE_INTERVAL_MS = 20 * SECOND_MS;

/** What is known of a recording before `seed`, so that those fixes need not be read again. */
interface Checkpoint {
  distanceM: number;
  /** Stands in for the fixes up to and including `untilMs`. */
  seed: Fix;
  untilMs: number;
}

/** The state of a running recording. Stop does not use it: it builds the tracks from all fixes. */
export interface Progress {
  distanceM: number;
  lastFix: Fix | null;
  lastMovedAtMs: number;
  /** The arrival time of a pause that still lasts. */
  pausedAtMs: number | null;
  checkpoint: Checkpoint | null;
  /** The points after the checkpoint, which later fixes can still change. */
  unsettledPoints: TrackPoint[];
}

export interface ProgressUpdate {
  progress: Progress;
  /** The points between the previous checkpoint and the new one. */
  settledPoints: TrackPoint[];
}

export function createProgress(startedAtMs: number): Progress {
  return {
    distanceM: 0,
    lastFix: null,
    lastMovedAtMs: startedAtMs,
    pausedAtMs: null,
    checkpoint: null,
    unsettledPoints: [],
  };
}

/** False when `fix` cannot visibly change the progress, which saves battery while the car stands. */
export function isProgressOutdated({ lastFix }: Progress, fix: Fix): boolean {
  if (!lastFix) return true;
  return (
    getDistanceM(lastFix, fix) > MIN_UPDATE_DISTANCE_M ||
    getDurationMs({ from: lastFix, to: fix }) >= MAX_UPDATE_INTERVAL_MS
  );
}

/** True after 12 hours without movement. */
export function isRecordingExpired({ lastMovedAtMs }: Progress, nowMs: number): boolean {
  return nowMs - lastMovedAtMs >= MAX_PAUSE_MS;
}

/** Returns the last point that later fixes will not change. */
function findSettledPoint(points: TrackPoint[], lastFix: Fix): TrackPoint | undefined {
  const drivenSegments = listSegments(points).filter((segment) => !isSlow(segment));
  const lastDrivenMs = drivenSegments.at(-1)?.from.timestampMs ?? -Infinity;
  const settledUntilMs = Math.max(lastDrivenMs - UNSETTLED_MS, lastFix.timestampMs - UNSETTLED_SLOW_MS);
  return sliceByTime(points, -Infinity, settledUntilMs).at(-1);
}

function findCheckpoint(
  points: TrackPoint[],
  progress: Pick<Progress, 'distanceM' | 'pausedAtMs' | 'checkpoint'>,
  lastFix: Fix,
): Checkpoint | null {
  const { distanceM, pausedAtMs, checkpoint } = progress;
  const previousMs = checkpoint?.untilMs ?? -Infinity;
  if (pausedAtMs !== null) {
    // Silence that ends on the same spot is a standstill, so a seed dated at the arrival continues the pause.
    // `lastFix` stays after the checkpoint, as the end of that silence.
    const seed = { ...lastFix, timestampMs: pausedAtMs };
    return lastFix.timestampMs - previousMs > PAUSED_CHECKPOINT_INTERVAL_MS
      ? { distanceM, seed, untilMs: lastFix.timestampMs - 1 }
      : checkpoint;
  }
  const seed = findSettledPoint(points, lastFix);
  if (!seed || seed.timestampMs <= previousMs) return checkpoint;
  const unsettledM = getTrackLengthM(sliceByTime(points, seed.timestampMs, Infinity));
  return { distanceM: distanceM - unsettledM, seed, untilMs: seed.timestampMs };
}

/**
 * Applies `buildTracks` to `fixes`, which are all usable fixes after `previous.checkpoint`, and moves the checkpoint
 * on. The cost is therefore the same in the tenth hour of a trip as in the first.
 */
export function advanceProgress(previous: Progress, fixes: Fix[], startedAtMs: number): ProgressUpdate {
  const { checkpoint } = previous;
  const options = { startedAtMs, stoppedAtMs: fixes.at(-1)?.timestampMs ?? startedAtMs, hasAutoPause: true };
  const tracks = buildTracks(checkpoint ? [checkpoint.seed, ...fixes] : fixes, options);
  const { points, finalPause } = getSpan(tracks).to;
  const trackEnd = finalPause?.to ?? points.at(-1);
  if (!trackEnd) return { progress: previous, settledPoints: [] };

  const pausedAtMs = finalPause?.from.timestampMs ?? null;
  const lastMove = listSegments(points)
    .filter(({ from, to }) => getDistanceM(from, to) > 0)
    .at(-1);
  const distanceM = tracks.reduce(
    (totalM, track) => totalM + getTrackLengthM(track.points),
    checkpoint?.distanceM ?? 0,
  );
  const nextCheckpoint = findCheckpoint(points, { distanceM, pausedAtMs, checkpoint }, trackEnd);
  const settledUntilMs = nextCheckpoint?.untilMs ?? -Infinity;
  const allPoints = tracks.flatMap((track) => track.points);
  return {
    progress: {
      distanceM,
      lastFix: fixes.at(-1) ?? trackEnd,
      lastMovedAtMs: pausedAtMs ?? lastMove?.to.timestampMs ?? previous.lastMovedAtMs,
      pausedAtMs,
      checkpoint: nextCheckpoint,
      unsettledPoints: sliceByTime(allPoints, settledUntilMs + 1, Infinity),
    },
    settledPoints: sliceByTime(allPoints, (checkpoint?.untilMs ?? -Infinity) + 1, settledUntilMs),
  };
}
