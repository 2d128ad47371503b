import { describeSendError, isSendErrorCode } from '@veilogg/domain/reports';
import { useTranslation } from 'react-i18next';
import { ApiError, isConnectionError } from '../../../api/api-error';
import { useLanguage } from '../../../i18n/use-format';
import { ReportError } from '../services/report-error';

/** Returns a function that explains why generating, sharing or sending a report failed. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  return (error) => {
    if (error instanceof ReportError) return t(`errors.${error.code}`);
    if (!(error instanceof ApiError)) return t('errors.device');
    if (isSendErrorCode(error.code)) return describeSendError(error.code, language);
    return isConnectionError(error) ? t('errors.offline') : t('errors.server');
  };
}
