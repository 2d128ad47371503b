import { getMonthPeriod } from '@veilogg/domain/format';
import { isDeepEqual, type Period } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeInput, MonthSwitcher, Row } from '../../../components/ui';

export interface PeriodSelection {
  period: Period;
  /** False for a whole month. */
  isDateRange: boolean;
}

export function selectMonth(dateOrMonth: string): PeriodSelection {
  return { period: getMonthPeriod(dateOrMonth.slice(0, 7)), isDateRange: false };
}

export function selectPeriod(period: Period): PeriodSelection {
  return { period, isDateRange: !isDeepEqual(period, selectMonth(period.from).period) };
}

interface PeriodPickerProps {
  selection: PeriodSelection;
  onChange: (selection: PeriodSelection) => void;
}

/** A date that passes the other end of the range moves that end along. */
export function PeriodPicker({ selection, onChange }: PeriodPickerProps): ReactElement {
  const { t } = useTranslation('reports');
  const { from, to } = selection.period;
  if (!selection.isDateRange)
    return <MonthSwitcher month={from.slice(0, 7)} onChange={(month) => onChange(selectMonth(month))} />;

  function changeRange(period: Period): void {
    onChange({ period, isDateRange: true });
  }
  return (
    <Row isWrapping>
      <View style={styles.field}>
        <DateTimeInput
          mode="date"
          label={t('period.from')}
          value={from}
          onChange={(date) => changeRange({ from: date, to: date > to ? date : to })}
        />
      </View>
      <View style={styles.field}>
        <DateTimeInput
          mode="date"
          label={t('period.to')}
          value={to}
          onChange={(date) => changeRange({ from: date < from ? date : from, to: date })}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, minWidth: '45%' },
});
