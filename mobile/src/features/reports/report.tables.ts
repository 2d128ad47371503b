import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The reports that their recipient has. A row holds the report's trips back until a pull shows the report as sent. */
export const queuedDeliveries = sqliteTable('queued_deliveries', {
  reportId: text('report_id').primaryKey(),
});
