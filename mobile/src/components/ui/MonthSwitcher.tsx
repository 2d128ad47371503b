import { addMonths, capitaliseFirstLetter } from '@veilogg/domain/format';
import type { CalendarMonth } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';

interface MonthSwitcherProps {
  month: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
}

export function MonthSwitcher({ month, onChange }: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  return (
    <Row justify="space-between" gap="xs">
      <IconButton icon="chevron-back" label={t('previousMonth')} onPress={() => onChange(addMonths(month, -1))} />
      <AppText variant="heading" align="center" aria-live="polite">
        {capitaliseFirstLetter(formatMonth(month))}
      </AppText>
      <IconButton icon="chevron-forward" label={t('nextMonth')} onPress={() => onChange(addMonths(month, 1))} />
    </Row>
  );
}
