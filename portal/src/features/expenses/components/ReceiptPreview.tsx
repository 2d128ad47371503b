import { Paper, Skeleton } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { Expense } from '@veilogg/domain/records';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../../api/api-error';
import { Banner } from '../../../components/ui/Banner';
import { ErrorBanner } from '../../../components/ui/ErrorBanner';
import { fetchReceipt } from '../services/expense.service';

const HEIGHT_PX = 240;

export function ReceiptImage({ image }: { image: Blob }): ReactElement {
  const { t } = useTranslation('expenses');
  const attachImage = useCallback(
    (element: HTMLImageElement) => {
      element.src = URL.createObjectURL(image);
      return () => URL.revokeObjectURL(element.src);
    },
    [image],
  );
  return (
    <Paper withBorder radius="lg" mah={HEIGHT_PX} tabIndex={0} style={{ overflowY: 'auto' }}>
      <img ref={attachImage} alt={t('receipt.label')} style={{ display: 'block', width: '100%' }} />
    </Paper>
  );
}

export function StoredReceiptImage({ expense }: { expense: Expense }): ReactElement {
  const { t } = useTranslation('expenses');
  const {
    data: image,
    error,
    refetch,
  } = useQuery({
    queryKey: ['receipt', expense.receiptUri],
    queryFn: () => fetchReceipt(expense),
    staleTime: 'static',
  });
  if (image) return <ReceiptImage image={image} />;
  if (hasErrorCode(error, 'not_found')) return <Banner tone="info">{t('receipt.notUploaded')}</Banner>;
  return error ? <ErrorBanner error={error} onRetry={refetch} /> : <Skeleton height={HEIGHT_PX} radius="lg" />;
}
