import { addMonths, capitaliseFirstLetter } from '@veilogg/domain/format';
import type { CalendarMonth } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';

interface PeriodSwitcherProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
}

export function PeriodSwitcher({ title, previousLabel, nextLabel, onStep }: PeriodSwitcherProps): ReactElement {
  return (
    <Row justify="space-between" gap="xs">
      <IconButton icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
      <AppText variant="heading" align="center" aria-live="polite">
        {title}
      </AppText>
      <IconButton icon="chevron-forward" label={nextLabel} onPress={() => onStep(1)} />
    </Row>
  );
}

interface MonthSwitcherProps {
  month: CalendarMonth;
  onChange: (month: CalendarMonth) => void;
}

export function MonthSwitcher({ month, onChange }: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  return (
    <PeriodSwitcher
      title={capitaliseFirstLetter(formatMonth(month))}
      previousLabel={t('previousMonth')}
      nextLabel={t('nextMonth')}
      onStep={(step) => onChange(addMonths(month, step))}
    />
  );
}
