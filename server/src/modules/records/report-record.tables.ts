import { REPORT_KINDS, REPORT_STATUSES, type ReportSnapshot } from '@veilogg/domain/records';
import { boolean, date, json, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { decimal, instant } from '../../database/columns';
import { defineSyncedKeys, syncedColumns } from './synced-columns';

export const reports = pgTable(
  'reports',
  {
    ...syncedColumns,
    kind: text({ enum: REPORT_KINDS }).notNull(),
    originalReportId: uuid(),
    recipientId: uuid().notNull(),
    periodFrom: date().notNull(),
    periodTo: date().notNull(),
    isDiscarded: boolean().notNull(),
    reference: text().notNull(),
    recipientName: text().notNull(),
    tripIds: uuid().array().notNull(),
    totalKm: decimal().notNull(),
    totalNok: decimal().notNull(),
    expensesNok: decimal().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull(),
    sentAt: instant(),
    isChangedAfterSending: boolean().notNull(),
    isDeliveryUncertain: boolean().notNull(),
    snapshot: json().$type<ReportSnapshot>().notNull(),
  },
  (table) => defineSyncedKeys('reports', table),
);
