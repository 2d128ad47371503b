import { MINUTE_MS } from '@veilogg/domain/format';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, isConnectionError } from '../../../api/api-error';
import { Banner } from '../../../components/ui';

const EXPLAINED_CODES = [
  'invalid_credentials',
  'email_taken',
  'invalid_code',
  'wrong_password',
  'mail_failed',
] as const;

function describeError(error: Error, t: TFunction<'auth'>): string {
  if (!(error instanceof ApiError)) return t('errors.unknown');
  if (isConnectionError(error)) return t('errors.offline');
  if (error.code === 'rate_limited') {
    return t('errors.rateLimited', { count: Math.max(1, Math.ceil(error.retryAfterMs / MINUTE_MS)) });
  }
  return t(`errors.${EXPLAINED_CODES.find((code) => code === error.code) ?? 'unknown'}`);
}

export function RequestErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation('auth');
  return error && <Banner tone="error" message={describeError(error, t)} />;
}
