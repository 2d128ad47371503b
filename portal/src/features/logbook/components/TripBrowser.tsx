import { Button, Group, SegmentedControl } from '@mantine/core';
import { filterTrips, LOGBOOK_FILTERS, searchTrips, sortNewestFirst } from '@veilogg/domain/trips';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSearch } from 'react-icons/io5';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { SearchField } from '../../../components/ui/SearchField';
import { useUrlState } from '../../../hooks/use-url-state';
import { useAccount } from '../../account/hooks/use-account';
import type { InlineEdits } from '../hooks/use-inline-edits';
import type { Logbook } from '../services/logbook.service';
import { ShortcutHints } from './ShortcutHints';
import { TripTable } from './TripTable';

/** The month's table with its filter and search. */
export function TripBrowser({ logbook, inlineEdits }: { logbook: Logbook; inlineEdits: InlineEdits }): ReactElement {
  const { t } = useTranslation('logbook');
  const { favourites } = useAccount();
  const { searchParams, updateParams } = useUrlState();
  const [searchText, setSearchText] = useState('');
  const filter = LOGBOOK_FILTERS.find((option) => option === searchParams.get('filter')) ?? 'all';
  const matchingTrips = searchTrips(sortNewestFirst(logbook.trips), searchText, favourites);
  const visibleTrips = filterTrips(matchingTrips, filter);
  const filterOptions = LOGBOOK_FILTERS.map((option) => ({
    value: option,
    label: `${t(`filters.${option}`)} (${filterTrips(matchingTrips, option).length})`,
  }));

  function setFilter(option: string): void {
    updateParams({ filter: option === 'all' ? null : option }, { replace: true });
  }

  function showAllTrips(): void {
    setSearchText('');
    setFilter('all');
  }

  return (
    <>
      <Group justify="space-between" gap="sm">
        <SegmentedControl aria-label={t('filterLabel')} data={filterOptions} value={filter} onChange={setFilter} />
        <SearchField label={t('search')} value={searchText} onChange={setSearchText} />
      </Group>
      <Card>
        {visibleTrips.length > 0 ? (
          <TripTable logbook={logbook} visibleTrips={visibleTrips} inlineEdits={inlineEdits} />
        ) : (
          <EmptyState icon={IoSearch} title={t('noMatches.title')} description={t('noMatches.description')}>
            <Button variant="default" onClick={showAllTrips}>
              {t('noMatches.action')}
            </Button>
          </EmptyState>
        )}
      </Card>
      {visibleTrips.length > 0 && <ShortcutHints />}
    </>
  );
}
