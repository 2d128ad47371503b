import type { Trip } from '@veilogg/domain/records';
import { getEndPlace } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Section } from '../../../../components/ui';
import { useSaveAsFavourite } from '../../hooks/use-save-as-favourite';
import { EndpointFields } from './EndpointFields';
import { TimelineStop } from './TimelineStop';
import { VisitStop } from './VisitStop';

export function RouteSection({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('trips');
  const saveEndAsFavourite = useSaveAsFavourite(getEndPlace(trip), trip.purpose);
  const isRecorded = trip.gpsDistanceKm !== null;
  return (
    <Section title={t('route.title')}>
      <Card style={styles.timeline}>
        <TimelineStop kind="start">
          <EndpointFields endpoint="start" isRecorded={isRecorded} />
        </TimelineStop>
        {trip.visits.map((visit) => (
          <VisitStop key={visit.arrivedAt} visit={visit} purpose={trip.purpose} />
        ))}
        <TimelineStop kind="end">
          <EndpointFields endpoint="end" isRecorded={isRecorded} />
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
});
