import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { findNearestFavourite } from '@veilogg/domain/favourites';
import { SECOND_MS } from '@veilogg/domain/format';
import type { Progress } from '@veilogg/domain/track';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../../database/hooks/use-records';
import { useAccount } from '../../../providers/account-context';
import { fetchAddress } from '../../sync/services/geocoding.service';

const LOOKUP_INTERVAL_MS = 30 * SECOND_MS;

/** Returns the text to show. The address is looked up every 30 s of movement, and not again while the car stands. */
export function useCurrentPlace({ lastFix, lastMovedAtMs }: Progress): string {
  const { t } = useTranslation('tracking');
  const account = useAccount();
  const { data: favourites = [] } = useRecords('favourite');
  const { data: address, isError } = useQuery({
    queryKey: ['currentPlace', Math.floor(lastMovedAtMs / LOOKUP_INTERVAL_MS)],
    queryFn: lastFix ? () => fetchAddress(account, lastFix) : skipToken,
    placeholderData: keepPreviousData,
    refetchInterval: (query) => query.state.status === 'error' && LOOKUP_INTERVAL_MS,
    gcTime: 0,
  });
  const favourite = lastFix && findNearestFavourite(lastFix, favourites);
  return favourite?.name ?? address ?? t(isError ? 'recording.unknownPlace' : 'recording.waitingForPosition');
}
