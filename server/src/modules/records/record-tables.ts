import type { RecordKind, RecordsByKind } from '@veilogg/domain/records';
import { agreedRates, favourites, profiles, recipients, vehicles } from './account-record.tables';
import { reports } from './report-record.tables';
import { expenses, suggestions, trips } from './trip-record.tables';

/** The `satisfies` clause fails to compile when a record has a field that its table lacks. */
export const RECORD_TABLES = {
  profile: profiles,
  vehicle: vehicles,
  recipient: recipients,
  favourite: favourites,
  agreedRate: agreedRates,
  trip: trips,
  suggestion: suggestions,
  expense: expenses,
  report: reports,
} satisfies { [Kind in RecordKind]: { $inferSelect: RecordsByKind[Kind] } };
