import { z } from 'zod';

// The parts of NVDB API Les v4's responses that the import reads. The field names are NVDB's.

const geometrySchema = z.object({ wkt: z.string(), srid: z.literal(4326) });
const directedSchema = z.object({ retning: z.string().optional() }).optional();

const roadObjectSchema = z.object({
  id: z.number(),
  egenskaper: z.array(z.object({ id: z.number(), verdi: z.unknown().optional() })).default([]),
});

export const stationSchema = roadObjectSchema.extend({
  lokasjon: z.object({
    geometri: geometrySchema,
    adresser: z.array(z.object({ navn: z.string() })).default([]),
    vegsystemreferanser: z
      .array(z.object({ strekning: directedSchema, kryssystem: directedSchema, sideanlegg: directedSchema }))
      .default([]),
    stedfestinger: z.array(
      z.object({
        veglenkesekvensid: z.number(),
        relativPosisjon: z.number(),
        kjørefelt: z.array(z.string()).default([]),
      }),
    ),
  }),
});

export const quaySchema = roadObjectSchema.extend({ geometri: geometrySchema });

export const connectionSchema = roadObjectSchema.extend({
  relasjoner: z
    .object({
      barn: z.array(z.object({ type: z.object({ id: z.number() }), vegobjekter: z.array(z.number()) })).default([]),
    })
    .optional(),
});

export const linkSequenceSchema = z.object({
  veglenkesekvensid: z.number(),
  veglenker: z.array(
    z.object({
      startposisjon: z.number(),
      sluttposisjon: z.number(),
      sluttdato: z.string().optional(),
      geometri: geometrySchema,
    }),
  ),
});

export const pageSchema = z.object({
  objekter: z.array(z.unknown()),
  metadata: z.object({ returnert: z.number(), neste: z.object({ start: z.string() }).optional() }),
});

export type NvdbRoadObject = z.infer<typeof roadObjectSchema>;
export type NvdbStation = z.infer<typeof stationSchema>;
export type NvdbQuay = z.infer<typeof quaySchema>;
export type NvdbConnection = z.infer<typeof connectionSchema>;
export type NvdbLinkSequence = z.infer<typeof linkSequenceSchema>;
