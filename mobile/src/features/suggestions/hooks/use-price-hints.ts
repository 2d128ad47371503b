import type { UseQueryResult } from '@tanstack/react-query';
import { toOsloDate } from '@veilogg/domain/format';
import { getPriceHistoryPeriod, listPriceHints, type PricedItem, type PriceHint } from '@veilogg/domain/suggestions';
import { useLocalQuery } from '../../../database/hooks/use-local-query';
import { listPeriodRecords } from '../../../database/record.queries';
import { listTollPoints } from '../services/suggestions.queries';

export function usePriceHints({ tripId, tollPointId, passedAt }: PricedItem): UseQueryResult<PriceHint[]> {
  const item = { tripId, tollPointId, passedAt };
  return useLocalQuery(['priceHints', item], async (database) => {
    if (passedAt === null) return [];
    const history = await listPeriodRecords(database, getPriceHistoryPeriod(toOsloDate(passedAt)));
    return listPriceHints(item, history, await listTollPoints(database));
  });
}
