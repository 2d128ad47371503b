import { expect, it } from 'vitest';
import { decodeTrackPoints, encodeTrackPoints } from './track-tuples';

const POINT = { lat: 59.913, lng: 10.748, timestampMs: 1000, accuracyM: null, isAfterGap: true };

it('encodes a point as a tuple', () => {
  expect(encodeTrackPoints([POINT])).toEqual([[59.913, 10.748, 1000, null, true]]);
});

it('decodes a tuple as a point', () => {
  expect(decodeTrackPoints([[59.913, 10.748, 1000, null, true]])).toEqual([POINT]);
});
