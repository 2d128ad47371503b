import { computeLogbookTotals, getTripRate, listAllowanceTerms, type RateTables } from '@veilogg/domain/allowance';
import type { Expense, Trip } from '@veilogg/domain/records';
import { describeAllowanceTerm, type TripStatus } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, FigureRow, Row } from '../../../../components/ui';
import { useFormat } from '../../../../i18n/use-format';
import { TripStatusBadge } from '../TripStatusBadge';

interface AmountCardProps {
  trip: Trip;
  expenses: Expense[];
  rateTables: RateTables;
  status: TripStatus | undefined;
}

export function AmountCard({ trip, expenses, rateTables, status }: AmountCardProps): ReactElement {
  const { t } = useTranslation('trips');
  const { language, formatKm, formatNok } = useFormat();
  const terms = listAllowanceTerms(trip, getTripRate(trip, rateTables));
  const { expensesNok, totalNok } = computeLogbookTotals([trip], expenses);
  return (
    <Card variant="summary">
      <View>
        <Row isWrapping justify="space-between" gap="xs">
          <AppText variant="label" color="secondary">
            {t('amount.allowance')}
          </AppText>
          {status && <TripStatusBadge status={status} />}
        </Row>
        <AppText variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatNok(trip.amountNok)}
        </AppText>
        {terms.map((term) => (
          <AppText key={term.kind} color="secondary">
            {describeAllowanceTerm(term, language)}
          </AppText>
        ))}
        {trip.type === 'private' && (
          <AppText color="secondary">{t('amount.private', { distance: formatKm(trip.distanceKm) })}</AppText>
        )}
      </View>
      {expensesNok > 0 && <FigureRow label={t('amount.withExpenses')} value={formatNok(totalNok)} isTotal />}
    </Card>
  );
}
