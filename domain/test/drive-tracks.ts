import { buildTracks, type Fix, measureTrack, type RecordedTrack } from '../src/track';
import type { Drive } from './drives';

/** Builds the tracks of a recording that covers `drive`, from its own fixes or from a faulty copy of them. */
export function buildDriveTracks(drive: Drive, fixes: Fix[] = drive.fixes): RecordedTrack[] {
  return buildTracks(fixes, { startedAtMs: drive.startMs, stoppedAtMs: drive.nowMs, hasAutoPause: true });
}

/** As `buildDriveTracks`, for a recording that must give one trip. Adds that trip's distances. */
export function buildDriveTrack(drive: Drive, fixes: Fix[] = drive.fixes) {
  const [track, ...otherTracks] = buildDriveTracks(drive, fixes);
  if (!track || otherTracks.length > 0) throw new Error(`Expected 1 track, received ${otherTracks.length + 1}.`);
  return { ...track, ...measureTrack(track.points) };
}
