import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Report } from '@veilogg/domain/records';
import { useTranslation } from 'react-i18next';
import { useConfirm, useSaveErrorToast } from '../../../components/ui';
import { useAccount } from '../../../providers/account-context';
import { discardReports } from '../services/report.service';

/** Asks first, and leaves the screen afterwards. */
export function useDiscardReport(report: Report): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('reports');
  const account = useAccount();
  const confirm = useConfirm();
  const navigation = useNavigation();
  return useMutation({
    async mutationFn() {
      const isConfirmed = await confirm({
        title: t('discard.title'),
        message: t('discard.message', { name: report.recipientName }),
        confirmLabel: t('discard.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await discardReports(account, [report]);
      navigation.goBack();
    },
    onError: useSaveErrorToast(),
  });
}
