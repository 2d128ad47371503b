import type { Suggestion, TollPoint } from '@veilogg/domain/records';
import { matchTrack } from '@veilogg/domain/suggestions';
import { buildTracks, type Fix, getTrackLengthM, type RecordedTrack } from '@veilogg/domain/track';

interface ReplayResult {
  distanceM: number;
  gapCount: number;
  visitCount: number;
  suggestions: Pick<Suggestion, 'kind' | 'tollPointId' | 'label'>[];
}

/** Builds the tracks of a recording that starts at the earliest fix and stops at the latest. */
export function buildReplayTracks(fixes: Fix[]): RecordedTrack[] {
  const timestampsMs = fixes.map((fix) => fix.timestampMs).sort((a, b) => a - b);
  return buildTracks(fixes, {
    startedAtMs: timestampsMs[0] ?? 0,
    stoppedAtMs: timestampsMs.at(-1) ?? 0,
    hasAutoPause: true,
  });
}

/** Where a long pause divides the recording into several trips, the result is their sum. */
export function replayFixes(fixes: Fix[], tollPoints: TollPoint[] = []): ReplayResult {
  const tracks = buildReplayTracks(fixes);
  const matchedTracks = tracks.map(({ points, visits }) => matchTrack(points, visits, tollPoints));
  return {
    distanceM: Math.round(tracks.reduce((totalM, track) => totalM + getTrackLengthM(track.points), 0)),
    gapCount: tracks.flatMap((track) => track.points).filter((point) => point.isAfterGap).length,
    visitCount: matchedTracks.flatMap((track) => track.visits).length,
    suggestions: matchedTracks
      .flatMap((track) => track.matches)
      .map(({ kind, tollPointId, label }) => ({ kind, tollPointId, label })),
  };
}
