import { FAVOURITE_KINDS, RECIPIENT_KINDS } from '@veilogg/domain/records';
import { boolean, date, doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';
import { decimal } from '../../database/columns';
import { defineSyncedKeys, syncedColumns } from './synced-columns';

export const profiles = pgTable(
  'profiles',
  {
    ...syncedColumns,
    displayName: text().notNull(),
    postalAddress: text().notNull(),
    employeeNumber: text().notNull(),
    employerName: text().notNull(),
  },
  (table) => defineSyncedKeys('profiles', table),
);

export const vehicles = pgTable(
  'vehicles',
  {
    ...syncedColumns,
    regNo: text().notNull(),
    label: text().notNull(),
    isDefault: boolean().notNull(),
    isArchived: boolean().notNull().default(false),
  },
  (table) => defineSyncedKeys('vehicles', table),
);

export const recipients = pgTable(
  'recipients',
  {
    ...syncedColumns,
    name: text().notNull(),
    email: text().notNull(),
    kind: text({ enum: RECIPIENT_KINDS }).notNull(),
  },
  (table) => defineSyncedKeys('recipients', table),
);

export const favourites = pgTable(
  'favourites',
  {
    ...syncedColumns,
    name: text().notNull(),
    kind: text({ enum: FAVOURITE_KINDS }).notNull(),
    address: text().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    defaultPurpose: text().notNull(),
  },
  (table) => defineSyncedKeys('favourites', table),
);

export const agreedRates = pgTable(
  'agreed_rates',
  {
    ...syncedColumns,
    validFrom: date().notNull(),
    perKmNok: decimal().notNull(),
    passengerPerKmNok: decimal().notNull(),
  },
  (table) => defineSyncedKeys('agreed_rates', table),
);
