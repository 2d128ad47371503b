import type { SignalWarning, TrackPoint, Visit } from '../records';
import { type Fix, isFixInRecording, isUsableFix, sortFixes } from './fix';
import { removeOutliers } from './outliers';
import { listSignalWarnings } from './signal-warnings';
import { removeSpikes } from './spikes';
import { buildTrackPoints } from './track-points';
import { type RecordingOptions, splitIntoTripParts, type TripPart } from './trip-parts';
import { listVisits } from './visits';

export interface RecordedTrack extends Pick<TripPart, 'startedAtMs' | 'endedAtMs' | 'finalPause'> {
  points: TrackPoint[];
  visits: Visit[];
  signalWarnings: SignalWarning[];
}

/** Builds one track per trip, and always at least one, from a recording's fixes in any order. */
export function buildTracks(fixes: Fix[], options: RecordingOptions): RecordedTrack[] {
  const { startedAtMs, stoppedAtMs } = options;
  const receivedFixes = sortFixes(fixes.filter((fix) => isFixInRecording(fix, startedAtMs, stoppedAtMs)));
  const goodFixes = removeSpikes(removeOutliers(receivedFixes.filter(isUsableFix)));
  if (goodFixes.length === 0) {
    return [
      {
        startedAtMs,
        endedAtMs: stoppedAtMs,
        finalPause: null,
        points: [],
        visits: [],
        signalWarnings: ['weak_signal'],
      },
    ];
  }

  return splitIntoTripParts(goodFixes, options).map((part) => {
    const points = buildTrackPoints(part.fixes, part.standstills);
    return {
      startedAtMs: part.startedAtMs,
      endedAtMs: part.endedAtMs,
      finalPause: part.finalPause,
      points,
      visits: listVisits(part.standstills, points),
      signalWarnings: listSignalWarnings(part, receivedFixes, goodFixes),
    };
  });
}
