import { date, pgTable, uuid } from 'drizzle-orm/pg-core';
import { decimal } from '../../database/columns';

export const rates = pgTable('rates', {
  id: uuid().primaryKey().defaultRandom(),
  validFrom: date().notNull().unique('rates_valid_from_unique'),
  perKmNok: decimal().notNull(),
  passengerPerKmNok: decimal().notNull(),
  trailerPerKmNok: decimal().notNull(),
  forestRoadPerKmNok: decimal().notNull(),
  taxFreePerKmNok: decimal().notNull(),
  taxFreePassengerPerKmNok: decimal().notNull(),
});
