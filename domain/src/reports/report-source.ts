import type { RateTables } from '../allowance';
import type {
  CalendarDate,
  Expense,
  Favourite,
  Profile,
  Recipient,
  Report,
  ReportHeader,
  Suggestion,
  Trip,
  Vehicle,
} from '../records';

/** Work trips before a period that no report has claimed. */
export interface OlderTrips {
  count: number;
  earliestDate: CalendarDate;
}

/** The records that the report rules read. Each list may hold more than a rule needs, since every rule filters. */
export interface ReportSource {
  /** The account's verified address. */
  email: string;
  profile: Profile | null;
  vehicles: Vehicle[];
  recipients: Recipient[];
  favourites: Favourite[];
  rateTables: RateTables;
  /** Those of `getSurroundingPeriod`. For a stored report, also those that it lists and those that its claim holds. */
  trips: Trip[];
  expenses: Expense[];
  suggestions: Suggestion[];
  /**
   * The pending reports, and the changed claims and the corrections of the surrounding period. For a stored report, also
   * the report itself, its original and the original's corrections.
   */
  reports: Report[];
  /** The reports that this device has shared, and the server has not yet recorded as sent. */
  queuedReportIds: string[];
  olderTrips: OlderTrips | null;
}

/** Returns the id of the report's original, or its own id for a claim. */
export function getOriginalId(report: ReportHeader): string {
  return report.originalReportId ?? report.id;
}

export function groupByTripId<Item extends { tripId: string }>(items: Item[]): Map<string, Item[]> {
  const itemsByTripId = new Map<string, Item[]>();
  for (const item of items) itemsByTripId.set(item.tripId, [...(itemsByTripId.get(item.tripId) ?? []), item]);
  return itemsByTripId;
}
