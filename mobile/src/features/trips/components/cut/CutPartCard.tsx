import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card } from '../../../../components/ui';
import { useFormat } from '../../../../i18n/use-format';
import { SPACING } from '../../../../theme';

interface CutPartCardProps {
  label: string;
  distanceKm: number;
  expenseCount: number;
  isRemoved?: boolean;
}

export function CutPartCard({ label, distanceKm, expenseCount, isRemoved }: CutPartCardProps): ReactElement {
  const { t } = useTranslation('trips');
  const { formatKm } = useFormat();
  return (
    <Card accessible variant={isRemoved ? 'plain' : 'summary'} style={styles.card}>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      <AppText variant="figure" color={isRemoved ? 'error' : 'text'}>
        {formatKm(distanceKm)}
      </AppText>
      <AppText variant="caption" color="secondary">
        {t('cut.expenseCount', { count: expenseCount })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: 140, gap: 0, paddingVertical: SPACING.md },
});
