import type { RateTables } from '@veilogg/domain/allowance';
import type {
  ChangeSet,
  Language,
  Position,
  TaggedRecord,
  TrackPoint,
  Trip,
  TripAggregate,
} from '@veilogg/domain/records';
import {
  decodeTrackPoints,
  fillTripAddresses,
  type GeocodedAddress,
  listUnresolvedPositions,
  type TrackTuple,
} from '@veilogg/domain/sync';
import { mergeTrips } from '@veilogg/domain/trips';
import { api, readBody } from '../../../api/client';
import { createId } from '../../../platform/create-id';

export async function fetchTrack({ id, trackVersion }: Trip): Promise<TrackPoint[]> {
  if (trackVersion === null) return [];
  const { points } = await readBody(api.GET('/trips/{id}/track', { params: { path: { id } } }));
  // openapi-fetch widens the generated tuple type to an array.
  return decodeTrackPoints(points as TrackTuple[]);
}

export async function prepareMerge(
  first: TripAggregate,
  second: TripAggregate,
  rateTables: RateTables,
): Promise<ChangeSet> {
  const [firstPoints, secondPoints] = await Promise.all([fetchTrack(first.trip), fetchTrack(second.trip)]);
  return mergeTrips({
    tripId: createId(),
    first: { ...first, points: firstPoints },
    second: { ...second, points: secondPoints },
    rateTables,
    createId,
  });
}

async function reverseGeocode(position: Position, language: Language): Promise<GeocodedAddress> {
  const { address } = await readBody(api.GET('/geo/reverse', { params: { query: { ...position, language } } }));
  return { ...position, address };
}

async function geocodeUpsert(upsert: TaggedRecord, language: Language): Promise<TaggedRecord> {
  if (upsert.kind !== 'trip') return upsert;
  const addresses = await Promise.all(
    listUnresolvedPositions(upsert.record).map((position) => reverseGeocode(position, language)),
  );
  return { kind: 'trip', record: fillTripAddresses(upsert.record, addresses) };
}

/** Fills the empty addresses of the trips in `changeSet`, such as the point of a split. */
export async function geocodeChanges(
  { upserts = [], ...changeSet }: ChangeSet,
  language: Language,
): Promise<ChangeSet> {
  return { ...changeSet, upserts: await Promise.all(upserts.map((upsert) => geocodeUpsert(upsert, language))) };
}
