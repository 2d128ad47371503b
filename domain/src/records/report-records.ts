import type { CalendarDate, Instant, SyncedRecord } from './synced-record';

export const REPORT_STATUSES = ['draft', 'generated', 'sent'] as const;
export const REPORT_KINDS = ['claim', 'copy', 'correction'] as const;

export interface Report extends SyncedRecord {
  kind: (typeof REPORT_KINDS)[number];
  /** The claim that a copy or a correction belongs to. */
  originalReportId: string | null;
  recipientId: string;
  periodFrom: CalendarDate;
  periodTo: CalendarDate;
  tripIds: string[];
  totalKm: number;
  totalNok: number;
  expensesNok: number;
  status: (typeof REPORT_STATUSES)[number];
  sentAt: Instant | null;
  isChangedAfterSending: boolean;
}
