import { useNavigation } from '@react-navigation/native';
import { getMonthPeriod } from '@veilogg/domain/format';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconButton, QueryView, Screen } from '../../../components/ui';
import { FilterChips } from '../components/logbook/FilterChips';
import { LogbookEmptyState } from '../components/logbook/LogbookEmptyState';
import { MonthSummary } from '../components/logbook/MonthSummary';
import { SearchHeader } from '../components/logbook/SearchHeader';
import { SelectionActions, SelectionHeaderButtons } from '../components/logbook/SelectionActions';
import { TripList } from '../components/logbook/TripList';
import { useBackAction } from '../hooks/use-back-action';
import { type LogbookSearch, useLogbookTrips } from '../hooks/use-logbook-trips';
import { useLogbookView } from '../hooks/use-logbook-view';
import { useTripSelection } from '../hooks/use-trip-selection';

export function LogbookScreen(): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useNavigation();
  const view = useLogbookView();
  const [search, setSearch] = useState<LogbookSearch | null>(null);
  const { query, trips } = useLogbookTrips(view, search);
  const selection = useTripSelection(trips);
  const aggregates = query.data ?? [];

  useBackAction(selection.isActive || search !== null, selection.isActive ? selection.endSelection : toggleSearch);

  function toggleSearch(): void {
    setSearch(search ? null : { text: '', includesAllYears: false });
  }

  function addManualTrip(): void {
    const isPastMonth = view.month < view.currentMonth;
    navigation.navigate('ManualTrip', isPastMonth ? { date: getMonthPeriod(view.month).to } : undefined);
  }

  const headerButtons = (
    <>
      <IconButton
        icon={search ? 'close' : 'search'}
        label={t(search ? 'search.close' : 'search.open')}
        onPress={toggleSearch}
      />
      <IconButton
        icon="checkmark-circle-outline"
        label={t('selection.start')}
        isDisabled={trips.length === 0}
        onPress={() => selection.selectTrips([])}
      />
      <IconButton icon="add" label={t('logbook.addTrip')} isFilled onPress={addManualTrip} />
    </>
  );

  return (
    <Screen
      title={selection.isActive ? t('selection.count', { count: selection.trips.length }) : t('common:tabs.Logbook')}
      headerRight={
        selection.isActive ? <SelectionHeaderButtons selection={selection} listedTrips={trips} /> : headerButtons
      }
      footer={selection.isActive && <SelectionActions selection={selection} />}
      isScrollable={false}
    >
      <TripList
        trips={trips}
        aggregates={aggregates}
        selection={selection}
        showsYear={search !== null}
        header={
          <Column>
            {search ? (
              <SearchHeader search={search} matchCount={trips.length} onChange={setSearch} />
            ) : (
              <MonthSummary month={view.month} aggregates={aggregates} onChange={view.setMonth} />
            )}
            <FilterChips filter={view.filter} onChange={view.setFilter} />
          </Column>
        }
        emptyState={
          <QueryView query={query}>
            {({ length }) => (
              <LogbookEmptyState
                isSearching={search !== null}
                isFiltered={length > 0 && view.filter !== 'all'}
                onClearFilter={() => view.setFilter('all')}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
