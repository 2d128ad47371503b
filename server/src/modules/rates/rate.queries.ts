import type { Rate } from '@veilogg/domain/records';
import type { Executor } from '../../database/connection';
import { rates } from './rate.tables';

export function listRates(executor: Executor): Promise<Rate[]> {
  return executor.select().from(rates).orderBy(rates.validFrom);
}
