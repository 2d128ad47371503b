import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { AppText, Banner, Button, Column, Screen } from '../../../components/ui';
import { SPACING, useTheme } from '../../../theme';
import { ScreenIntro } from '../../auth/components/ScreenIntro';
import { useSignOut } from '../../auth/hooks/use-sign-out';
import { useRetrySync } from '../hooks/use-retry-sync';
import { useSyncStatus } from '../hooks/use-sync-status';

export function RestoringScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'auth', 'common']);
  const { isSyncing, error, restoreProgress } = useSyncStatus();
  const { colors } = useTheme();
  const retrySync = useRetrySync();
  const signOut = useSignOut();
  const { pulledCount, remainingCount } = restoreProgress;
  const fraction = pulledCount === 0 ? 0 : pulledCount / (pulledCount + remainingCount);

  return (
    <Screen>
      <Column style={styles.content}>
        <ScreenIntro icon="cloud-download-outline" title={t('restore.title')} message={t('restore.message')} />
        <View style={styles.barContainer}>
          <ProgressBar
            progress={fraction}
            accessibilityLabel={t('restore.title')}
            style={[styles.bar, { backgroundColor: colors.border }]}
          />
        </View>
        <AppText variant="strong" align="center">
          {t('restore.percent', { percent: Math.floor(fraction * 100) })}
        </AppText>
        {error !== null && (
          <>
            <Banner tone="warning" message={t('restore.interrupted')} />
            <Button label={t('common:retry')} isLoading={isSyncing} onPress={retrySync} />
            <Button variant="text" label={t('auth:signOut.confirm')} onPress={signOut} />
          </>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  barContainer: { marginHorizontal: SPACING.xl },
  bar: { height: SPACING.sm, borderRadius: SPACING.xs },
});
