import { TOLL_POINT_KINDS, type TollPoint } from '@veilogg/domain/records';
import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, integer, json, pgTable, text } from 'drizzle-orm/pg-core';
import { decimal, instant } from '../../database/columns';

export const tollPoints = pgTable('toll_points', {
  id: text().primaryKey(),
  name: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  radiusM: integer().notNull(),
  kind: text({ enum: TOLL_POINT_KINDS }).notNull(),
  headingDeg: doublePrecision(),
  isOneWay: boolean(),
  priceNok: decimal(),
  rushPriceNok: decimal(),
  rushHours: json().$type<TollPoint['rushHours']>(),
  hourRuleGroup: text(),
  hourRuleMinutes: integer(),
  ferryConnectionIds: text().array(),
  importedAt: instant()
    .notNull()
    .default(sql`now()`),
});
