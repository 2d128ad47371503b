import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ReportFileFormat } from '@veilogg/domain/reports';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirm } from '../../../components/ui';
import { useAccount } from '../../../providers/account-context';
import { mailThroughServer, openMailComposer, queueDelivery, shareReportFile } from '../services/delivery.service';
import type { ReportDetail } from '../services/report.queries';

/** A file format opens the share sheet with that file. `alreadySent` only asks whether the recipient has the report. */
export type DeliveryMethod = 'server' | 'composer' | 'alreadySent' | ReportFileFormat;

export function useDeliverReport({ report, state }: ReportDetail): UseMutationResult<void, Error, DeliveryMethod> {
  const { t } = useTranslation('reports');
  const account = useAccount();
  const confirm = useConfirm();
  const name = report.recipientName;

  /** Neither the share sheet nor Android's composer tells whether anything was sent. */
  async function confirmDelivery(): Promise<void> {
    if (report.status === 'sent' || state === 'queued') return;
    const isSent = await confirm({
      title: t('confirmSent.title'),
      message: t('confirmSent.message', { name }),
      confirmLabel: t('confirmSent.confirm'),
      cancelLabel: t('confirmSent.cancel'),
    });
    if (isSent) await queueDelivery(account, report);
  }

  async function sendThroughServer(): Promise<void> {
    const question = {
      title: t('confirmResend.title'),
      message: t('confirmResend.message', { name }),
      confirmLabel: t('confirmResend.confirm'),
    };
    if (report.isDeliveryUncertain && !(await confirm(question))) return;
    await mailThroughServer(account, report);
    showToast({ message: t('send.success', { name }) });
  }

  return useMutation({
    async mutationFn(method: DeliveryMethod) {
      if (method === 'server') return sendThroughServer();
      if (method === 'composer' && (await openMailComposer(account, report)) === 'cancelled') return;
      if (method === 'pdf' || method === 'csv') await shareReportFile(account, report, method);
      await confirmDelivery();
    },
  });
}
