import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { customType, doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Mercator keeps angles, so the nearest point on this plane is the nearest on the ground, at any latitude. */
export function toMercatorPoint(lat: SQLWrapper | number, lng: SQLWrapper | number): SQL {
  return sql`point(radians(${lng}), asinh(tan(radians(${lat}))))`;
}

/** The part of a street that lies in one municipality and one postal town. Search runs on this table. */
export const streets = pgTable(
  'streets',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    municipalityNumber: text().notNull(),
    streetName: text().notNull(),
    postalTown: text().notNull(),
    /** `toSearchKey` of `streetName` and of `postalTown`. */
    streetKey: text().notNull(),
    townKey: text().notNull(),
    lexemes: tsvector().notNull(),
    addressCount: integer().notNull(),
    /** Ranks equal names: the street in the larger town comes first. */
    townAddressCount: integer().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [
    index('streets_municipality_index').on(table.municipalityNumber),
    index('streets_lexemes_index').using('gin', table.lexemes).with({ fastupdate: false }),
    index('streets_trigram_index')
      .using('gin', sql`(${table.streetKey} || ' ' || ${table.townKey}) gin_trgm_ops`)
      .with({ fastupdate: false }),
  ],
);

export const addresses = pgTable(
  'addresses',
  {
    streetId: integer()
      .notNull()
      .references(() => streets.id, { onDelete: 'cascade' }),
    houseNumber: integer(),
    houseLetter: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [
    index('addresses_house_index').on(table.streetId, table.houseNumber),
    index('addresses_position_index').using('gist', toMercatorPoint(table.lat, table.lng)),
  ],
);
