import { useNavigation } from '@react-navigation/native';
import type { Expense } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Column, ListRow, Row } from '../../../components/ui';
import { SPACING } from '../../../theme';
import { EXPENSE_KIND_ICONS } from '../../expenses/components/expense-kind-icons';
import { PriceHints } from './PriceHints';

interface UnpricedExpenseRowProps {
  expense: Expense;
  onSelectAmount: (amountNok: number) => void;
}

/** Replaces an accepted toll or ferry suggestion until its expense has an amount. */
export function UnpricedExpenseRow({ expense, onSelectAmount }: UnpricedExpenseRowProps): ReactElement {
  const { t } = useTranslation('suggestions');
  const navigation = useNavigation();
  const { id: expenseId, tripId, kind, note } = expense;
  return (
    <View>
      <ListRow icon={EXPENSE_KIND_ICONS[kind]} tone="warning" title={note} subtitle={t('askAmount')} />
      <Column gap="sm" style={styles.amounts}>
        <PriceHints expense={expense} onSelect={onSelectAmount} />
        <Row>
          <Chip
            icon="create-outline"
            label={t('enterAmount')}
            onPress={() => navigation.navigate('ExpenseEditor', { tripId, expenseId })}
          />
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
