import { listVehicleChoices } from '@veilogg/domain/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListCard, ListRow, QueryView, Screen } from '../../../components/ui';
import { useRecords } from '../../../database/hooks/use-records';
import type { ScreenProps } from '../../../navigation/navigation.types';

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'vehicles' });
  const addButton = <Button label={t('add')} icon="add" onPress={() => navigation.navigate('VehicleEditor')} />;
  return (
    <Screen title={t('title')} footer={addButton}>
      <QueryView query={useRecords('vehicle')}>
        {(vehicles) =>
          listVehicleChoices(vehicles).length === 0 ? (
            <EmptyState icon="car-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
          ) : (
            <ListCard>
              {listVehicleChoices(vehicles).map(({ id, regNo, label }, index) => (
                <ListRow
                  key={id}
                  icon="car-outline"
                  title={regNo}
                  subtitle={label}
                  value={index === 0 ? t('default') : undefined}
                  onPress={() => navigation.navigate('VehicleEditor', { vehicleId: id })}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
    </Screen>
  );
}
