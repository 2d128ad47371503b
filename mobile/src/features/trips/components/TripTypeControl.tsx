import { TRIP_TYPES, type TripType } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ChoiceProps, SegmentedControl } from '../../../components/ui';
import { TRIP_TYPE_ICONS } from './trip-type-icons';

export function TripTypeControl(props: Pick<ChoiceProps<TripType>, 'value' | 'onChange'>): ReactElement {
  const { t } = useTranslation('trips');
  const options = TRIP_TYPES.map((type) => ({ value: type, label: t(`type.${type}`), icon: TRIP_TYPE_ICONS[type] }));
  return <SegmentedControl label={t('fields.type')} options={options} {...props} />;
}
