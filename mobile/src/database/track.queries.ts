import type { EncodedTrack } from '@veilogg/domain/sync';
import { and, eq } from 'drizzle-orm';
import type { Database } from './database';
import { tracks } from './record.tables';

export async function findStoredTrack(
  database: Database,
  tripId: string,
  trackVersion: string,
): Promise<EncodedTrack | null> {
  const [track] = await database
    .select({ trackVersion: tracks.trackVersion, points: tracks.points })
    .from(tracks)
    .where(and(eq(tracks.tripId, tripId), eq(tracks.trackVersion, trackVersion)));
  return track ?? null;
}

export async function storeTrack(transaction: Database, tripId: string, track: EncodedTrack): Promise<void> {
  await transaction.delete(tracks).where(eq(tracks.tripId, tripId));
  await transaction.insert(tracks).values({ tripId, ...track });
}
