import type { RecordKey, RecordKind, TaggedRecord } from '../records';

export interface Reference extends RecordKey {
  field: string;
}

function createReferences(field: string, kind: RecordKind, ids: (string | null)[]): Reference[] {
  return ids.filter((id) => id !== null).map((id) => ({ field, kind, id }));
}

/** Lists the records that must exist in the same account, live or deleted, before this one is stored. */
export function listReferences({ kind, record }: TaggedRecord): Reference[] {
  switch (kind) {
    case 'trip': {
      const visitFavouriteIds = record.visits.map((visit) => visit.favouriteId);
      return [
        ...createReferences('vehicleId', 'vehicle', [record.vehicleId]),
        ...createReferences('favouriteId', 'favourite', [record.favouriteId]),
        ...createReferences('visits', 'favourite', visitFavouriteIds),
      ];
    }
    case 'expense':
    case 'suggestion':
      return createReferences('tripId', 'trip', [record.tripId]);
    case 'report':
      return [
        ...createReferences('recipientId', 'recipient', [record.recipientId]),
        ...createReferences('originalReportId', 'report', [record.originalReportId]),
      ];
    default:
      return [];
  }
}
