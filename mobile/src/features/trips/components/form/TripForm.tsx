import { useNavigation } from '@react-navigation/native';
import type { RateTables } from '@veilogg/domain/allowance';
import type { Language, Trip, TripAggregate } from '@veilogg/domain/records';
import { listOpenSuggestions } from '@veilogg/domain/suggestions';
import { formatAddress, getTripStatus } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Screen, useDiscardGuard } from '../../../../components/ui';
import { useFormat } from '../../../../i18n/use-format';
import { ExpenseList } from '../../../expenses/components/ExpenseList';
import { SuggestionsPanel } from '../../../suggestions/components/SuggestionsPanel';
import { useScrollTarget } from '../../hooks/use-scroll-target';
import { useTripForm } from '../../hooks/use-trip-form';
import { AmountCard } from './AmountCard';
import { DetailsSection } from './DetailsSection';
import { DistanceSection } from './DistanceSection';
import { PassengerSection } from './PassengerSection';
import { PurposeCard } from './PurposeCard';
import { RouteSection } from './RouteSection';
import { SaveFooter } from './SaveFooter';
import { TripActions } from './TripActions';
import { TripMap } from './TripMap';
import { TripWarnings } from './TripWarnings';

/** Returns "Storgata 1 → Kirkeveien 2". The towns would not fit in the header. */
function formatStreets({ startAddress, endAddress }: Trip, language: Language): string {
  return [startAddress, endAddress]
    .map((address) => formatAddress(address, language).replace(/, \D+$/, ''))
    .join(' → ');
}

interface TripFormProps {
  /** The latest stored version if `isStored`, else a new trip. */
  aggregate: TripAggregate;
  isStored: boolean;
  rateTables: RateTables;
}

export function TripForm({ aggregate, isStored, rateTables }: TripFormProps): ReactElement {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const { language, formatDayAndTime } = useFormat();
  const { trip, expenses, suggestions } = aggregate;
  const { form, editedTrip, isEdited, isSaving, saveTrip } = useTripForm(trip, rateTables);
  const { leaveScreen } = useDiscardGuard(isEdited);
  const { scrollViewRef, handleTargetLayout, scrollToTarget } = useScrollTarget();
  const isWork = editedTrip.type === 'work';

  function openExpenseEditor(expenseId?: string): void {
    navigation.navigate('ExpenseEditor', { tripId: trip.id, expenseId });
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={isStored ? formatDayAndTime(editedTrip.startedAt) : t('form.newTitle')}
        subtitle={isStored ? formatStreets(editedTrip, language) : undefined}
        scrollViewRef={scrollViewRef}
        footer={
          <SaveFooter
            suggestionCount={isWork ? listOpenSuggestions(suggestions).length : 0}
            isSaving={isSaving}
            onShowSuggestions={scrollToTarget}
            onSave={() => saveTrip(leaveScreen)}
          />
        }
      >
        <TripMap aggregate={aggregate} />
        <AmountCard
          trip={editedTrip}
          expenses={expenses}
          rateTables={rateTables}
          status={isStored ? getTripStatus(trip) : undefined}
        />
        <TripWarnings storedTrip={trip} editedTrip={editedTrip} />
        <PurposeCard trip={editedTrip} />
        {isWork && <SuggestionsPanel aggregate={aggregate} onLayout={handleTargetLayout} />}
        <RouteSection trip={editedTrip} />
        {/* The distance of a manual trip is required, so it follows the route that it belongs to. */}
        {trip.gpsDistanceKm === null && <DistanceSection trip={editedTrip} />}
        <PassengerSection />
        <ExpenseList
          expenses={expenses}
          isClaimable={isWork}
          onOpen={openExpenseEditor}
          onAdd={() => (isStored ? openExpenseEditor() : saveTrip(openExpenseEditor))}
        />
        {trip.gpsDistanceKm !== null && <DistanceSection trip={editedTrip} />}
        <DetailsSection />
        {isStored && (
          <TripActions
            trip={editedTrip}
            runAfterSave={(action) => (isEdited ? saveTrip(action) : action())}
            leaveScreen={leaveScreen}
          />
        )}
      </Screen>
    </FormProvider>
  );
}
