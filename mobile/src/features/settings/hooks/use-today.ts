import { toOsloDate } from '@veilogg/domain/format';
import type { CalendarDate } from '@veilogg/domain/records';
import { getNow } from '../../../platform/clock/get-now';
import { useServices } from '../../../providers/services-context';

export function useToday(): CalendarDate {
  return toOsloDate(getNow(useServices().clock));
}
