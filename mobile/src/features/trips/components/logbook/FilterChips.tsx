import { LOGBOOK_FILTERS, type LogbookFilter } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row } from '../../../../components/ui';

interface FilterChipsProps {
  filter: LogbookFilter;
  onChange: (filter: LogbookFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation('trips');
  return (
    <Row isWrapping gap="sm">
      {LOGBOOK_FILTERS.map((option) => (
        <Chip
          key={option}
          label={t(`filter.${option}`)}
          isSelected={option === filter}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
