import { useNavigation } from '@react-navigation/native';
import { resolveRate } from '@veilogg/domain/allowance';
import { findDefaultVehicle } from '@veilogg/domain/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/ui';
import { useProfile, useRateTables, useRecords } from '../../../database/hooks/use-records';
import { useFormat } from '../../../i18n/use-format';
import { useAccount } from '../../../providers/account-context';
import { useToday } from '../hooks/use-today';

export function LogbookSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'favourites']);
  const { navigate } = useNavigation();
  const { formatNok } = useFormat();
  const { email } = useAccount();
  const today = useToday();
  const { data: profile } = useProfile();
  const { data: vehicles = [] } = useRecords('vehicle');
  const { data: recipients } = useRecords('recipient');
  const { data: favourites } = useRecords('favourite');
  const { data: rateTables } = useRateTables();
  const rateText = rateTables && `${formatNok(resolveRate(rateTables, today).perKmNok)}/km`;

  return (
    <>
      <ListCard>
        <ListRow
          icon="person-outline"
          title={profile?.displayName ?? t('profile.title')}
          subtitle={email}
          onPress={() => navigate('Profile')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="car-outline"
          title={t('vehicles.title')}
          value={findDefaultVehicle(vehicles)?.regNo}
          onPress={() => navigate('Vehicles')}
        />
        <ListRow
          icon="mail-outline"
          title={t('recipients.title')}
          value={recipients?.length.toString()}
          onPress={() => navigate('Recipients')}
        />
        <ListRow
          icon="star-outline"
          title={t('favourites:title')}
          value={favourites?.length.toString()}
          onPress={() => navigate('Favourites')}
        />
        <ListRow icon="cash-outline" title={t('rates.title')} value={rateText} onPress={() => navigate('Rates')} />
      </ListCard>
    </>
  );
}
