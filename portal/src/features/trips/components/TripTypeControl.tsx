import { Group, SegmentedControl } from '@mantine/core';
import { TRIP_TYPES, type TripType } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TRIP_TYPE_ICONS } from '../trip-icons';

export function TripTypeControl({
  value,
  onChange,
}: {
  value: TripType;
  onChange: (type: TripType) => void;
}): ReactElement {
  const { t } = useTranslation('trips');
  const options = TRIP_TYPES.map((type) => {
    const Icon = TRIP_TYPE_ICONS[type];
    const label = (
      <Group gap={6} justify="center" wrap="nowrap">
        <Icon aria-hidden />
        {t(`types.${type}`)}
      </Group>
    );
    return { value: type, label };
  });
  return <SegmentedControl aria-label={t('fields.type')} data={options} value={value} onChange={onChange} />;
}
