import type { CalendarDate, Instant, Language, SyncedRecord } from './synced-record';
import type { ExpenseKind } from './trip-records';

/** A draft is the preview. It becomes a record at Generate. */
export const REPORT_STATUSES = ['draft', 'generated', 'sent'] as const;
export const REPORT_KINDS = ['claim', 'copy', 'correction'] as const;
export const REPORT_TERM_KINDS = ['distance', 'passenger', 'trailer', 'forestRoad'] as const;

/** One product of distance and rate in a line's amount. */
export interface ReportTerm {
  kind: (typeof REPORT_TERM_KINDS)[number];
  distanceKm: number;
  perKmNok: number;
  taxFreePerKmNok: number;
}

export interface ReportVisit {
  address: string;
  favouriteName: string;
  arrivedAt: Instant;
  durationMinutes: number;
}

export interface ReportExpense {
  expenseId: string;
  kind: ExpenseKind;
  date: CalendarDate;
  passedAt: Instant | null;
  note: string;
  amountNok: number;
  receiptUri: string | null;
}

/** A work trip as the report states it. */
export interface ReportLine {
  tripId: string;
  startedAt: Instant;
  endedAt: Instant;
  vehicleId: string | null;
  vehicleRegNo: string;
  startAddress: string;
  endAddress: string;
  favouriteId: string | null;
  favouriteName: string;
  visits: ReportVisit[];
  purpose: string;
  routeNote: string;
  gpsDistanceKm: number | null;
  estimatedKm: number;
  ferryKm: number;
  distanceKm: number;
  distanceOverrideReason: string | null;
  passengerNames: string[];
  terms: ReportTerm[];
  /** The sum of `terms`, without expenses. */
  amountNok: number;
  expenses: ReportExpense[];
}

/** A private trip's places and times never enter a report. */
export interface PrivateReportLine {
  tripId: string;
  date: CalendarDate;
  distanceKm: number;
}

/** The content of the PDF and the CSV, frozen at Generate. */
export interface ReportSnapshot {
  language: Language;
  reference: string;
  /** For a correction or a copy of one, the reference of the claim. */
  correctedReference: string | null;
  claimant: { name: string; postalAddress: string; employeeNumber: string; email: string };
  employerName: string;
  recipient: { name: string; email: string };
  signedAt: Instant;
  /** In a correction: the changed and added lines. */
  lines: ReportLine[];
  /** In a correction: the changed and removed lines as they were claimed. They are subtracted from the totals. */
  previousLines: ReportLine[];
  privateLines: PrivateReportLine[];
}

/** A report without its snapshot, for lists. */
export interface ReportHeader extends SyncedRecord {
  kind: (typeof REPORT_KINDS)[number];
  /** The claim that a correction corrects, or the report that a copy repeats. */
  originalReportId: string | null;
  recipientId: string;
  periodFrom: CalendarDate;
  periodTo: CalendarDate;
  /** The only field that a client can change. A report is never deleted, since an offline device may have shared it. */
  isDiscarded: boolean;

  // Derived from the snapshot. In a correction the totals are differences, and can be negative.
  reference: string;
  recipientName: string;
  tripIds: string[];
  totalKm: number;
  /** Includes `expensesNok`. */
  totalNok: number;
  expensesNok: number;

  // Owned by the server.
  status: (typeof REPORT_STATUSES)[number];
  sentAt: Instant | null;
  isChangedAfterSending: boolean;
  /** True when the mail was handed to the SMTP server and no answer was recorded. */
  isDeliveryUncertain: boolean;
}

export interface Report extends ReportHeader {
  snapshot: ReportSnapshot;
}
