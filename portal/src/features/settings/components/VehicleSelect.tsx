import { Select, type SelectProps } from '@mantine/core';
import { listVehicleChoices } from '@veilogg/domain/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../account/hooks/use-account';

export function VehicleSelect(props: SelectProps): ReactElement {
  const { t } = useTranslation('trips');
  const { vehicles } = useAccount();
  const options = listVehicleChoices(vehicles, props.value).map(({ id, regNo, label }) => ({
    value: id,
    label: `${regNo} ${label}`.trim(),
  }));
  return <Select label={t('fields.vehicle')} data={options} nothingFoundMessage={t('fields.noVehicles')} {...props} />;
}
