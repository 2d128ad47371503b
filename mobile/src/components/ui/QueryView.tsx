import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING, useTheme } from '../../theme';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** The part of TanStack Query's result that is displayed. */
interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('loading')} size="large" color={colors.link} style={styles.loading} />;
}

function PendingState({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  if (!query.isError) return <LoadingState />;
  const action = { label: t('retry'), onPress: query.refetch };
  return <EmptyState icon="alert-circle-outline" tone="error" message={t('loadFailed')} action={action} />;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, and until then a spinner or an error with a retry button. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  return query.data === undefined ? <PendingState query={query} /> : children(query.data);
}

interface QueryScreenProps<Data> {
  title: string;
  /** Null data means that the record has been deleted. */
  query: QueryState<Data | null>;
  children: (data: Data) => ReactNode;
}

/** As `QueryView`, for `children` that render their own `Screen`, such as a form with a footer. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen title={title}>
      {query.data === null ? (
        <EmptyState icon="trash-outline" message={t('notFound')} />
      ) : (
        <PendingState query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: SPACING.xl },
});
