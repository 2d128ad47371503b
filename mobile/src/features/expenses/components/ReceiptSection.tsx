import type { Expense } from '@veilogg/domain/records';
import { isReceiptRequired } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button, Row, Section } from '../../../components/ui';
import { useServices } from '../../../providers/services-context';
import { usePickReceipt } from '../hooks/use-pick-receipt';
import type { PickedReceipt } from '../services/expense.service';
import { ReceiptImage, StoredReceiptImage } from './ReceiptImage';

interface ReceiptSectionProps {
  expense: Expense;
  pickedReceipt: PickedReceipt | null;
  onChange: (receipt: PickedReceipt | null) => void;
}

export function ReceiptSection({ expense, pickedReceipt, onChange }: ReceiptSectionProps): ReactElement {
  const { t } = useTranslation(['expenses', 'common']);
  const { linking } = useServices();
  const {
    mutate: pickReceipt,
    data: pickResult,
    isPending,
    isError,
  } = usePickReceipt(expense.receiptUri !== null, onChange);

  if (expense.receiptUri !== null) {
    const removeButton = (
      <Button variant="destructiveText" label={t('receipt.remove')} onPress={() => onChange(null)} />
    );
    return (
      <Section title={t('receipt.title')} trailing={removeButton}>
        {pickedReceipt ? (
          <ReceiptImage uri={pickedReceipt.cacheUri} />
        ) : (
          <StoredReceiptImage expenseId={expense.id} receiptUri={expense.receiptUri} />
        )}
      </Section>
    );
  }

  return (
    <Section
      title={t('receipt.title')}
      footnote={t(isReceiptRequired(expense) ? 'receipt.required' : 'receipt.optional')}
    >
      <Row isWrapping gap="sm">
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t('receipt.camera')}
          isDisabled={isPending}
          onPress={() => pickReceipt('camera')}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="images-outline"
          label={t('receipt.library')}
          isDisabled={isPending}
          onPress={() => pickReceipt('library')}
          style={styles.button}
        />
      </Row>
      {pickResult?.status === 'denied' && (
        <Banner
          tone="warning"
          message={t('receipt.cameraDenied')}
          action={{ label: t('common:openSettings'), onPress: linking.openAppSettings }}
        />
      )}
      {isError && <Banner tone="error" message={t('receipt.pickFailed')} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
