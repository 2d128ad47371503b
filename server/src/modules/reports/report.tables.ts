import { foreignKey, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { bytea, instant } from '../../database/columns';
import { reports } from '../records/report-record.tables';

/** `pdf` and `csv` are written once, so every download and every mail of a report has the same bytes. */
export const reportFiles = pgTable(
  'report_files',
  {
    userId: uuid().notNull(),
    reportId: uuid().notNull(),
    pdf: bytea().notNull(),
    csv: bytea().notNull(),
    /** Set while one request mails the files. It expires, so a crashed instance blocks no later attempt. */
    mailLeaseExpiresAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.reportId] }),
    foreignKey({
      name: 'report_files_report_fk',
      columns: [table.userId, table.reportId],
      foreignColumns: [reports.userId, reports.id],
    }).onDelete('cascade'),
  ],
);
