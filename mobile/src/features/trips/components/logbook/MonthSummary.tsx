import { computeLogbookTotals } from '@veilogg/domain/allowance';
import type { CalendarMonth, TripAggregate } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, FigureColumns, MonthSwitcher } from '../../../../components/ui';
import { useFormat } from '../../../../i18n/use-format';
import { SPACING } from '../../../../theme';

interface MonthSummaryProps {
  month: CalendarMonth;
  aggregates: TripAggregate[];
  onChange: (month: CalendarMonth) => void;
}

export function MonthSummary({ month, aggregates, onChange }: MonthSummaryProps): ReactElement {
  const { t } = useTranslation('trips');
  const { formatKm, formatNok } = useFormat();
  const totals = computeLogbookTotals(
    aggregates.map(({ trip }) => trip),
    aggregates.flatMap(({ expenses }) => expenses),
  );
  return (
    <Card variant="summary">
      <View style={styles.switcher}>
        <MonthSwitcher month={month} onChange={onChange} />
      </View>
      <FigureColumns
        figures={[
          { label: t('logbook.total'), value: formatNok(totals.totalNok) },
          { label: t('logbook.workTripCount', { count: totals.workTripCount }), value: formatKm(totals.workKm) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  switcher: { margin: -SPACING.md, marginBottom: -SPACING.sm },
});
