import type { CalendarDate, Trip } from '@veilogg/domain/records';
import { formatAddress, getEndPlace, shiftEndDate, type TripFormValues } from '@veilogg/domain/trips';
import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, DateTimeField, DateTimeInput, Row, Section, useField } from '../../../../components/ui';
import { useRecords } from '../../../../database/hooks/use-records';
import { useLanguage } from '../../../../i18n/use-format';
import { AddressField } from '../../../favourites/components/AddressField';
import { useSaveAsFavourite } from '../../hooks/use-save-as-favourite';
import { TimelineStop } from './TimelineStop';
import { VisitStop } from './VisitStop';

function DateTimeRow({ dateInput, timeInput }: { dateInput: ReactNode; timeInput: ReactNode }): ReactElement {
  return (
    <Row isWrapping gap="sm" align="flex-start">
      <View style={styles.input}>{dateInput}</View>
      <View style={styles.input}>{timeInput}</View>
    </Row>
  );
}

export function RouteSection({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('trips');
  const { control, getValues, setValue } = useFormContext<TripFormValues>();
  const { ref, ...startDateField } = useField({ control, name: 'startDate' });
  const { data: favourites } = useRecords('favourite');
  const saveEndAsFavourite = useSaveAsFavourite(getEndPlace(trip), trip.purpose);
  const language = useLanguage();
  const addressPlaceholder = trip.gpsDistanceKm === null ? t('route.addressPlaceholder') : formatAddress('', language);

  function moveToDate(startDate: CalendarDate): void {
    setValue('endDate', shiftEndDate(getValues(), startDate));
    startDateField.onChange(startDate);
  }

  return (
    <Section title={t('route.title')}>
      <Card style={styles.timeline}>
        <TimelineStop kind="start">
          <AddressField
            control={control}
            name="start"
            label={t('fields.start')}
            placeholder={addressPlaceholder}
            favourites={favourites}
          />
          <DateTimeRow
            dateInput={
              <DateTimeInput
                {...startDateField}
                mode="date"
                label={t('fields.startDate')}
                isLabelHidden
                onChange={moveToDate}
              />
            }
            timeInput={
              <DateTimeField
                control={control}
                name="startTime"
                mode="time"
                label={t('fields.startTime')}
                isLabelHidden
              />
            }
          />
        </TimelineStop>
        {trip.visits.map((visit) => (
          <VisitStop key={visit.arrivedAt} visit={visit} purpose={trip.purpose} />
        ))}
        <TimelineStop kind="end">
          <AddressField
            control={control}
            name="end"
            label={t('fields.end')}
            placeholder={addressPlaceholder}
            favourites={favourites}
          />
          <DateTimeRow
            dateInput={
              <DateTimeField control={control} name="endDate" mode="date" label={t('fields.endDate')} isLabelHidden />
            }
            timeInput={
              <DateTimeField control={control} name="endTime" mode="time" label={t('fields.endTime')} isLabelHidden />
            }
          />
          {saveEndAsFavourite && (
            <Button
              variant="text"
              icon="star-outline"
              label={t('route.saveAsFavourite')}
              onPress={saveEndAsFavourite}
            />
          )}
        </TimelineStop>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 0 },
  input: { flexGrow: 1, maxWidth: '100%' },
});
