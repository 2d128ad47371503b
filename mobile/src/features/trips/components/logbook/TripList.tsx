import { useNavigation } from '@react-navigation/native';
import { capitaliseFirstLetter, formatWeekdayAndDate } from '@veilogg/domain/format';
import type { CalendarDate, Trip, TripAggregate } from '@veilogg/domain/records';
import { findFavourite, groupTripsByDay } from '@veilogg/domain/trips';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import { AppText, SCREEN_CONTENT_STYLE } from '../../../../components/ui';
import { useRecords } from '../../../../database/hooks/use-records';
import { useLanguage } from '../../../../i18n/use-format';
import { SPACING } from '../../../../theme';
import { useFailedTripIds } from '../../../sync/hooks/use-failed-trip-ids';
import { useDeleteTrips } from '../../hooks/use-delete-trips';
import type { TripSelection } from '../../hooks/use-trip-selection';
import { TripRow } from '../TripRow';
import { SWIPE_ACTION_WIDTH, SwipeDeleteButton } from './SwipeDeleteButton';

interface TripListProps {
  trips: Trip[];
  /** Has the expenses of `trips`. */
  aggregates: TripAggregate[];
  selection: TripSelection;
  showsYear: boolean;
  header: ReactElement;
  emptyState: ReactElement;
}

function DayHeading({ date, showsYear }: { date: CalendarDate; showsYear: boolean }): ReactElement {
  const day = capitaliseFirstLetter(formatWeekdayAndDate(date, useLanguage()));
  return (
    <AppText role="heading" variant="label" color="secondary" style={styles.day}>
      {showsYear ? `${day} ${date.slice(0, 4)}` : day}
    </AppText>
  );
}

export function TripList({ trips, aggregates, selection, showsYear, header, emptyState }: TripListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: favourites = [] } = useRecords('favourite');
  const { data: failedTripIds = [] } = useFailedTripIds();
  const { mutate: deleteTrips } = useDeleteTrips();
  const sections = useMemo(
    () => groupTripsByDay(trips).map((day) => ({ key: day.date, date: day.date, data: day.trips })),
    [trips],
  );
  const expensesByTripId = new Map(aggregates.map(({ trip, expenses }) => [trip.id, expenses]));

  function renderTrip(trip: Trip): ReactElement {
    return (
      <TripRow
        trip={trip}
        expenses={expensesByTripId.get(trip.id)}
        favouriteName={findFavourite(favourites, trip.favouriteId)?.name}
        isFailed={failedTripIds.includes(trip.id)}
        isSelected={selection.isActive ? selection.hasTrip(trip) : undefined}
        onPress={() =>
          selection.isActive ? selection.toggleTrip(trip) : navigation.navigate('TripDetail', { tripId: trip.id })
        }
        onLongPress={() => selection.toggleTrip(trip)}
        accessibilityActions={[{ name: 'delete', label: t('delete') }]}
        onAccessibilityAction={() => deleteTrips([trip])}
      />
    );
  }

  return (
    <SwipeListView<Trip>
      useSectionList
      sections={sections}
      keyExtractor={(trip) => trip.id}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      renderSectionHeader={({ section }) => <DayHeading date={section.date} showsYear={showsYear} />}
      renderItem={({ item }) => renderTrip(item)}
      renderHiddenItem={({ item }, rowsById) => (
        <SwipeDeleteButton
          onPress={() => {
            rowsById[item.id]?.closeRow();
            deleteTrips([item]);
          }}
        />
      )}
      rightOpenValue={-SWIPE_ACTION_WIDTH}
      stopRightSwipe={-1.5 * SWIPE_ACTION_WIDTH}
      directionalDistanceChangeThreshold={SPACING.md}
      disableRightSwipe
      disableLeftSwipe={selection.isActive}
      disableHiddenLayoutCalculation
      swipeRowStyle={styles.row}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // A virtualised list leaves `gap` out of its offsets, so the rows have margins instead.
  content: { ...SCREEN_CONTENT_STYLE, gap: 0 },
  day: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xs },
  row: { marginTop: SPACING.sm },
});
