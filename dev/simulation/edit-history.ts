import type { ChangeSet } from '@veilogg/domain/records';
import { readMarker } from './marked-records';

interface RecordHistory {
  tripId: string | undefined;
  latestMarker?: number;
  /** The edits made between a change of the device's clock and its next sync. Nothing can know their true time. */
  untimedMarkers: number[];
}

/** What the driver did, in true order. It knows nothing of stamps or queues, and says what must survive. */
export class EditHistory {
  private readonly recordsById = new Map<string, RecordHistory>();
  private readonly deletedIds = new Set<string | undefined>();
  private markerCount = 0;

  createMarker(): number {
    this.markerCount += 1;
    return this.markerCount;
  }

  addChanges({ upserts = [], deletions = [] }: ChangeSet, isTimeKnown: boolean): void {
    for (const { id } of deletions) this.deletedIds.add(id);
    for (const upsert of upserts) {
      const tripId = upsert.kind === 'expense' ? upsert.record.tripId : undefined;
      const history = this.recordsById.get(upsert.record.id) ?? { tripId, untimedMarkers: [] };
      if (isTimeKnown) history.latestMarker = readMarker(upsert);
      else history.untimedMarkers.push(readMarker(upsert));
      this.recordsById.set(upsert.record.id, history);
    }
  }

  listSurvivingIds(): string[] {
    return [...this.recordsById]
      .filter(([id, { tripId }]) => !this.deletedIds.has(id) && !this.deletedIds.has(tripId))
      .map(([id]) => id);
  }

  listAcceptableMarkers(id: string): (number | undefined)[] {
    const history = this.recordsById.get(id);
    return history ? [history.latestMarker, ...history.untimedMarkers] : [];
  }
}
