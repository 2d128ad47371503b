import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components/ui';
import { useSession } from '../../../providers/session-context';
import { restoreSession } from '../../../session/begin-session';

export function SessionFailedScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const session = useSession();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('sessionFailed.title')}
        message={t('sessionFailed.message')}
        action={{ label: t('common:retry'), onPress: () => restoreSession(session) }}
      />
    </Screen>
  );
}
