import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { useAccount } from '../../../providers/account-context';

/** Shows a toast, on whichever screen is open, each time the server rejects a record. */
export function SyncFailureToast(): null {
  const { t } = useTranslation('sync');
  const { sync } = useAccount();
  const navigation = useNavigation();

  useEffect(() => {
    return sync.status.subscribe((status, previousStatus) => {
      if (status.rejectionCount === previousStatus.rejectionCount) return;
      const action = { label: t('toast.action'), onPress: () => navigation.navigate('SyncStatus') };
      showToast({ tone: 'error', message: t('toast.message'), action });
    });
  }, [sync, navigation, t]);
  return null;
}
