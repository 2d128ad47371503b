import { useTranslation } from 'react-i18next';
import { showToast } from './ToastHost';

/** Returns an `onError` handler for a mutation that writes to the database. */
export function useSaveErrorToast(): () => void {
  const { t } = useTranslation();
  return () => showToast({ tone: 'error', message: t('saveFailed') });
}
