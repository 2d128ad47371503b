import type { UseQueryResult } from '@tanstack/react-query';
import type { Expense } from '@veilogg/domain/records';
import { listPriceHints, type PriceHint } from '@veilogg/domain/suggestions';
import { useLocalQuery } from '../../../database/hooks/use-local-query';
import { getPriceHistory, listTollPoints } from '../services/suggestions.queries';

export function usePriceHints({ tripId, tollPointId, passedAt, date }: Expense): UseQueryResult<PriceHint[]> {
  const item = { tripId, tollPointId, passedAt };
  return useLocalQuery(
    ['priceHints', item, date],
    async (database) => listPriceHints(item, await getPriceHistory(database, date), await listTollPoints(database)),
    { enabled: tollPointId !== null },
  );
}
