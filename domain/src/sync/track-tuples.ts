import type { TrackPoint } from '../records';

/** A track point without its field names, which would double the size of a track. */
export type TrackTuple = [lat: number, lng: number, timestampMs: number, accuracyM: number | null, isAfterGap: boolean];

/** The body of `PUT` and `GET /trips/{id}/track`. */
export interface EncodedTrack {
  trackVersion: string;
  points: TrackTuple[];
}

export function encodeTrackPoints(points: TrackPoint[]): TrackTuple[] {
  return points.map(({ lat, lng, timestampMs, accuracyM, isAfterGap }) => [
    lat,
    lng,
    timestampMs,
    accuracyM,
    isAfterGap,
  ]);
}

export function decodeTrackPoints(tuples: TrackTuple[]): TrackPoint[] {
  return tuples.map(([lat, lng, timestampMs, accuracyM, isAfterGap]) => ({
    lat,
    lng,
    timestampMs,
    accuracyM,
    isAfterGap,
  }));
}
