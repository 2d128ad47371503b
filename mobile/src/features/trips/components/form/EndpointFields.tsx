import { findNearestFavourite, type Place } from '@veilogg/domain/favourites';
import type { CalendarDate } from '@veilogg/domain/records';
import { formatAddress, shiftEndDate, type TripFormValues } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField, DateTimeInput, Row, useField } from '../../../../components/ui';
import { useRecords } from '../../../../database/hooks/use-records';
import { useLanguage } from '../../../../i18n/use-format';
import { AddressField } from '../../../favourites/components/AddressField';
import { useAttachFavourite } from '../../hooks/use-attach-favourite';

interface EndpointFieldsProps {
  endpoint: 'start' | 'end';
  /** The empty address of a recorded trip is waiting for geocoding. */
  isRecorded: boolean;
}

export function EndpointFields({ endpoint, isRecorded }: EndpointFieldsProps): ReactElement {
  const { t } = useTranslation('trips');
  const language = useLanguage();
  const { control, getValues, setValue } = useFormContext<TripFormValues>();
  const { ref, ...dateField } = useField({ control, name: `${endpoint}Date` });
  const { data: favourites = [] } = useRecords('favourite');
  const attachFavourite = useAttachFavourite(favourites);

  function attachNearestFavourite(place: Place): void {
    const favourite = findNearestFavourite(place, favourites);
    if (favourite && getValues('favouriteId') === null) attachFavourite(favourite.id);
  }

  function changeDate(date: CalendarDate): void {
    if (endpoint === 'start') setValue('endDate', shiftEndDate(getValues(), date));
    dateField.onChange(date);
  }

  return (
    <>
      <AddressField
        control={control}
        name={endpoint}
        label={t(`fields.${endpoint}`)}
        placeholder={isRecorded ? formatAddress('', language) : t('route.addressPlaceholder')}
        favourites={favourites}
        onPick={endpoint === 'end' ? attachNearestFavourite : undefined}
      />
      <Row isWrapping gap="sm" align="flex-start">
        <View style={styles.input}>
          <DateTimeInput
            {...dateField}
            mode="date"
            label={t(`fields.${endpoint}Date`)}
            isLabelHidden
            onChange={changeDate}
          />
        </View>
        <View style={styles.input}>
          <DateTimeField
            control={control}
            name={`${endpoint}Time`}
            mode="time"
            label={t(`fields.${endpoint}Time`)}
            isLabelHidden
          />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, maxWidth: '100%' },
});
