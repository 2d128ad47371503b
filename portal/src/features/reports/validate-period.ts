import { addDays } from '@veilogg/domain/format';
import type { Period } from '@veilogg/domain/records';
import { SYNC_LIMITS } from '@veilogg/domain/sync';
import { checkDate, collectIssues, type ValidationIssue } from '@veilogg/domain/validation';

/** The code `too_long` means that the period has more days than the server loads at once. */
export function validatePeriod({ from, to }: Period): ValidationIssue[] {
  const dateIssues = collectIssues({ from: checkDate(from), to: checkDate(to) });
  if (dateIssues.length > 0) return dateIssues;
  if (to < from) return [{ field: 'to', code: 'end_before_start' }];
  const max = SYNC_LIMITS.maxPeriodDayCount;
  return to < addDays(from, max) ? [] : [{ field: 'to', code: 'too_long', max }];
}
