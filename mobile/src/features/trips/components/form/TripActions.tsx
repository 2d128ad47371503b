import { useNavigation } from '@react-navigation/native';
import type { Trip } from '@veilogg/domain/records';
import { findAdjacentTrips, formatTripTimes } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, Section } from '../../../../components/ui';
import { useFormat } from '../../../../i18n/use-format';
import type { StackNavigation } from '../../../../navigation/navigation.types';
import { useDeleteTrips } from '../../hooks/use-delete-trips';
import { useMergeTrips } from '../../hooks/use-merge-trips';
import { useSurroundingTrips } from '../../hooks/use-surrounding-trips';
import type { CutMode } from '../../services/cut-trip.service';

interface TripActionsProps {
  trip: Trip;
  /** The actions work on the stored trip, so this saves any edits first. */
  runAfterSave: (action: () => void) => void;
  leaveScreen: (navigate?: () => void) => void;
}

export function TripActions({ trip, runAfterSave, leaveScreen }: TripActionsProps): ReactElement {
  const { t } = useTranslation('trips');
  const { language, formatKm } = useFormat();
  const navigation = useNavigation<StackNavigation>();
  const { data: surroundingTrips = [] } = useSurroundingTrips(trip);
  const { previous, next } = findAdjacentTrips(trip, surroundingTrips);
  const { mutate: deleteTrips } = useDeleteTrips(leaveScreen);
  const { mutate: mergeTrips } = useMergeTrips((tripId) =>
    leaveScreen(() => navigation.replace('TripDetail', { tripId })),
  );
  const { reportId } = trip;
  const hasTrack = trip.trackVersion !== null;

  function copyTrip(mode: 'repeat' | 'return'): void {
    runAfterSave(() => leaveScreen(() => navigation.replace('CopyTrip', { tripId: trip.id, mode })));
  }

  function cutTrip(mode: CutMode): void {
    runAfterSave(() => navigation.navigate('CutTrip', { tripId: trip.id, mode }));
  }

  function describeTrip(otherTrip: Trip): string {
    return `${formatTripTimes(otherTrip, language)} · ${formatKm(otherTrip.distanceKm)}`;
  }

  return (
    <Section title={t('actions.title')}>
      <ListCard>
        {reportId !== null && (
          <ListRow
            icon="document-text-outline"
            title={t('actions.openReport')}
            onPress={() => navigation.navigate('ReportDetail', { reportId })}
          />
        )}
        <ListRow icon="return-down-back-outline" title={t('actions.return')} onPress={() => copyTrip('return')} />
        <ListRow icon="repeat-outline" title={t('actions.repeat')} onPress={() => copyTrip('repeat')} />
        {hasTrack && (
          <ListRow
            icon="git-branch-outline"
            title={t('split.title')}
            subtitle={t('split.description')}
            onPress={() => cutTrip('split')}
          />
        )}
        {hasTrack && (
          <ListRow
            icon="cut-outline"
            title={t('trim.title')}
            subtitle={t('trim.description')}
            onPress={() => cutTrip('trim')}
          />
        )}
        {previous && (
          <ListRow
            icon="git-merge-outline"
            title={t('actions.mergePrevious')}
            subtitle={describeTrip(previous)}
            onPress={() => runAfterSave(() => mergeTrips([previous, trip]))}
          />
        )}
        {next && (
          <ListRow
            icon="git-merge-outline"
            title={t('actions.mergeNext')}
            subtitle={describeTrip(next)}
            onPress={() => runAfterSave(() => mergeTrips([trip, next]))}
          />
        )}
      </ListCard>
      <Button
        variant="destructiveText"
        icon="trash-outline"
        label={t('actions.delete')}
        onPress={() => deleteTrips([trip])}
      />
    </Section>
  );
}
