import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components/ui';

interface LogbookEmptyStateProps {
  isSearching: boolean;
  /** The period has trips, and a filter is on. */
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function LogbookEmptyState({ isSearching, isFiltered, onClearFilter }: LogbookEmptyStateProps): ReactElement {
  const { t } = useTranslation('trips');
  const action = isFiltered ? { label: t('logbook.clearFilter'), onPress: onClearFilter } : undefined;
  if (isSearching) return <EmptyState icon="search" message={t('search.empty')} action={action} />;
  if (isFiltered) return <EmptyState icon="funnel-outline" message={t('logbook.emptyFilter')} action={action} />;
  return <EmptyState icon="car-outline" message={t('logbook.empty')} />;
}
