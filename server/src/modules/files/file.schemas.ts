import { type EncodedTrack, SYNC_LIMITS } from '@veilogg/domain/sync';
import { z } from 'zod';
import { idSchema, latitudeSchema, longitudeSchema } from '../../http/field.schemas';

const timestampMsSchema = z.number().min(0).max(Date.UTC(2100, 0));

const trackTupleSchema = z
  .tuple([latitudeSchema, longitudeSchema, timestampMsSchema, z.number().min(0).nullable(), z.boolean()])
  .meta({ description: 'lat, lng, timestampMs, accuracyM, isAfterGap' });

export const trackSchema = z
  .strictObject({ trackVersion: idSchema, points: z.array(trackTupleSchema).max(SYNC_LIMITS.maxTrackPointCount) })
  .meta({ id: 'Track' }) satisfies z.ZodType<EncodedTrack>;
