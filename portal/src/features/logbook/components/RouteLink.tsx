import { Text } from '@mantine/core';
import type { Trip } from '@veilogg/domain/records';
import { findFavourite, formatAddress } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { Link } from 'react-router';
import { useLanguage } from '../../../i18n/use-format';
import { useAccount } from '../../account/hooks/use-account';
import { useTripPanel } from '../../trips/hooks/use-trip-panel';
import classes from './TripTable.module.css';

type Addresses = Pick<Trip, 'startAddress' | 'endAddress'>;

export function RouteText({
  startAddress,
  endAddress,
  favouriteName,
}: Addresses & { favouriteName?: string }): ReactElement {
  const language = useLanguage();
  return (
    <span className={classes.route}>
      <span className={classes.start}>{formatAddress(startAddress, language)}</span>
      <span className={classes.end}>
        {formatAddress(endAddress, language)}
        {favouriteName && <Text span size="xs" c="dimmed">{` · ${favouriteName}`}</Text>}
      </span>
    </span>
  );
}

/** Opens the trip in the side panel. */
export function RouteLink({ trip }: { trip: Addresses & Pick<Trip, 'id' | 'favouriteId'> }): ReactElement {
  const { favourites } = useAccount();
  const { getTripLink } = useTripPanel();
  return (
    <Link className={classes.routeLink} to={getTripLink(trip.id)}>
      <RouteText {...trip} favouriteName={findFavourite(favourites, trip.favouriteId)?.name} />
    </Link>
  );
}
