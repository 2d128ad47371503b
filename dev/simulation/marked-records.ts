import { randomUUID } from 'node:crypto';
import { type ChangeSet, type TaggedRecord, tagRecords, type TrackPoint } from '@veilogg/domain/records';
import { buildAgreedRate, buildExpense, buildFavourite, buildTrip } from '@veilogg/domain/test/builders';

// Each edit writes its number, the marker, into one field, so that the final record shows which edit survived.

export const EDITED_KINDS = ['trip', 'expense', 'favourite', 'agreedRate'] as const;
export type EditedKind = (typeof EDITED_KINDS)[number];

export const TRACK_POINTS: TrackPoint[] = [
  { lat: 59.913, lng: 10.748, timestampMs: 1_777_874_400_000, accuracyM: 5, isAfterGap: false },
];
export const RECEIPT_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0x00, 0x80]);

/** Every other edit keeps the receipt, which another device may have replaced meanwhile. */
function chooseReceiptUri(receiptUri: string | null, marker: number): string {
  return receiptUri !== null && marker % 2 === 0 ? receiptUri : `${randomUUID()}.jpg`;
}

export function writeMarker({ kind, record }: TaggedRecord, marker: number): TaggedRecord {
  switch (kind) {
    case 'trip':
      return { kind, record: { ...record, purpose: String(marker) } };
    case 'expense':
      return {
        kind,
        record: { ...record, note: String(marker), receiptUri: chooseReceiptUri(record.receiptUri, marker) },
      };
    case 'favourite':
      return { kind, record: { ...record, name: String(marker) } };
    case 'agreedRate':
      return { kind, record: { ...record, perKmNok: marker / 100 } };
    default:
      throw new Error(`Kind "${kind}" has no marker field.`);
  }
}

export function readMarker({ kind, record }: TaggedRecord): number {
  if (kind === 'trip') return Number(record.purpose);
  if (kind === 'expense') return Number(record.note);
  if (kind === 'favourite') return Number(record.name);
  if (kind === 'agreedRate') return Math.round(record.perKmNok * 100);
  throw new Error(`Kind "${kind}" has no marker field.`);
}

interface NewRecordIds {
  id: string;
  tripId: string | undefined;
  favouriteId: string | undefined;
}

/** A new trip has a track, and an address that needs geocoding. An expense needs a trip, so without one a trip is made. */
export function buildNewRecord(kind: EditedKind, { id, tripId, favouriteId }: NewRecordIds): ChangeSet {
  if (kind === 'favourite') return { upserts: tagRecords(kind, [buildFavourite({ id })]) };
  if (kind === 'agreedRate') return { upserts: tagRecords(kind, [buildAgreedRate({ id })]) };
  if (kind === 'expense' && tripId) return { upserts: tagRecords(kind, [buildExpense({ id, tripId })]) };

  const trackVersion = randomUUID();
  const trip = buildTrip({ id, trackVersion, endAddress: '', favouriteId: favouriteId ?? null });
  return { upserts: tagRecords('trip', [trip]), tracks: [{ tripId: id, trackVersion, points: TRACK_POINTS }] };
}
