import { computeLogbookTotals } from '@veilogg/domain/allowance';
import { getMonthName } from '@veilogg/domain/format';
import type { CalendarMonth, TripAggregate } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, FigureColumns } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';

export function MonthSummary({
  month,
  aggregates,
}: {
  month: CalendarMonth;
  aggregates: TripAggregate[];
}): ReactElement {
  const { t } = useTranslation('tracking');
  const { language, formatKm, formatNok } = useFormat();
  const totals = computeLogbookTotals(
    aggregates.map(({ trip }) => trip),
    aggregates.flatMap(({ expenses }) => expenses),
  );
  return (
    <Card variant="summary">
      <View accessible>
        <AppText variant="label" color="secondary">
          {t('summary.title', { month: getMonthName(month, language) })}
        </AppText>
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatNok(totals.allowanceNok)}
        </AppText>
      </View>
      <FigureColumns
        figures={[
          { label: t('summary.distance'), value: formatKm(totals.workKm) },
          { label: t('summary.trips'), value: String(totals.workTripCount) },
          { label: t('summary.expenses'), value: formatNok(totals.expensesNok) },
        ]}
      />
    </Card>
  );
}
