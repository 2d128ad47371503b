import { type EncodedTrack, SYNC_LIMITS, type TrackTuple } from '@veilogg/domain/sync';
import { z } from 'zod';
import { idSchema, latitudeSchema, longitudeSchema } from '../../http/field.schemas';

const TUPLE_FIELDS = 'lat, lng, timestampMs, accuracyM, isAfterGap';

const timestampMsSchema = z.number().min(0).max(Date.UTC(2100, 0));

const trackTupleSchema = z
  .tuple([latitudeSchema, longitudeSchema, timestampMsSchema, z.number().min(0).nullable(), z.boolean()])
  .meta({ description: TUPLE_FIELDS });

export const trackSchema = z
  .strictObject({ trackVersion: idSchema, points: z.array(trackTupleSchema).max(SYNC_LIMITS.maxTrackPointCount) })
  .meta({ id: 'Track' }) satisfies z.ZodType<EncodedTrack>;

/** Accepts what `trackSchema` does, but stops at the first invalid point: listing every issue can take seconds. */
export const trackUploadSchema = z.strictObject({
  trackVersion: idSchema,
  points: z
    .array(z.custom<TrackTuple>())
    .max(SYNC_LIMITS.maxTrackPointCount, { abort: true })
    .superRefine((points, context) => {
      const index = points.findIndex((point) => !z.validate(trackTupleSchema, point));
      if (index >= 0)
        context.addIssue({ code: 'custom', path: [index], message: `Expected a valid [${TUPLE_FIELDS}]` });
    }),
});
