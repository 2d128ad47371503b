import { Button, Skeleton, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudOfflineOutline } from 'react-icons/io5';
import { describeError } from '../../i18n/describe-error';
import { EmptyState } from './EmptyState';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  /** One placeholder block for each block of the loaded content. */
  skeletonHeightsPx: number[];
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading state, error state or data. Loaded data stays visible when a refetch fails. */
export function QueryContent<Data>({ query, skeletonHeightsPx, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (query.isError) {
    return (
      <div role="alert">
        <EmptyState
          icon={IoCloudOfflineOutline}
          tone="error"
          title={t('loadFailed')}
          description={describeError(query.error)}
        >
          <Button onClick={() => void query.refetch()}>{t('retry')}</Button>
        </EmptyState>
      </div>
    );
  }
  return (
    <Stack role="progressbar" aria-label={t('loading')}>
      {skeletonHeightsPx.map((heightPx, index) => (
        <Skeleton key={index} height={heightPx} radius="xl" opacity={0.5} />
      ))}
    </Stack>
  );
}
