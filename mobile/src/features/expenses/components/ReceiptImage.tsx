import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LoadingState } from '../../../components/ui';
import { RADIUS, useTheme } from '../../../theme';
import { useReceiptImageUri } from '../../sync/hooks/use-receipt-image-uri';
import { DownloadErrorBanner } from '../../trips/components/DownloadErrorBanner';

export function ReceiptImage({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation('expenses');
  const { colors } = useTheme();
  return (
    <Image
      accessible
      accessibilityLabel={t('receipt.image')}
      source={{ uri }}
      contentFit="contain"
      // A copy in the disk cache would outlive the deletion of the account.
      cachePolicy="memory"
      style={[styles.image, { backgroundColor: colors.inset, borderColor: colors.border }]}
    />
  );
}

export function StoredReceiptImage({ expenseId, receiptUri }: { expenseId: string; receiptUri: string }): ReactElement {
  const { t } = useTranslation('expenses');
  const { data: uri, isError, refetch } = useReceiptImageUri(expenseId, receiptUri);
  if (uri) return <ReceiptImage uri={uri} />;
  return isError ? <DownloadErrorBanner message={t('receipt.unavailable')} onRetry={refetch} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  image: { aspectRatio: 3 / 4, borderWidth: 1, borderRadius: RADIUS.card },
});
