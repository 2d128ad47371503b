import { normaliseEmail } from '@veilogg/domain/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenIntro } from './ScreenIntro';

export function CodeIntro({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const message = t('code.sentTo', { email: normaliseEmail(email) });
  return <ScreenIntro icon="mail-unread-outline" title={t('code.checkInbox')} message={message} />;
}
