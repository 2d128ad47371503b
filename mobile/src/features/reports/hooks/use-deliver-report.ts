import { useMutation } from '@tanstack/react-query';
import type { ReportFileFormat } from '@veilogg/domain/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirm } from '../../../components/ui';
import { useAccount } from '../../../providers/account-context';
import { mailThroughServer, openMailComposer, queueDelivery, shareReportFile } from '../services/delivery.service';
import type { ReportDetail } from '../services/report.queries';
import { useDescribeError } from './use-describe-error';

/** A file format opens the share sheet with that file. `alreadySent` only asks whether the recipient has the report. */
export type DeliveryMethod = 'server' | 'composer' | 'alreadySent' | ReportFileFormat;

interface Delivery {
  deliverReport: (method: DeliveryMethod) => void;
  isPending: boolean;
  /** Why the latest attempt failed. Null once a sync has changed the report's state, as after a lost reply. */
  errorMessage: string | null;
}

export function useDeliverReport({ report, state }: ReportDetail): Delivery {
  const { t } = useTranslation('reports');
  const account = useAccount();
  const confirm = useConfirm();
  const describeError = useDescribeError();
  const [attemptedState, setAttemptedState] = useState(state);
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

  const { mutate, isPending, error } = useMutation({
    async mutationFn(method: DeliveryMethod) {
      if (method === 'server') return sendThroughServer();
      if (method === 'composer' && (await openMailComposer(account, report)) === 'cancelled') return;
      if (method === 'pdf' || method === 'csv') await shareReportFile(account, report, method);
      await confirmDelivery();
    },
  });

  function deliverReport(method: DeliveryMethod): void {
    // Android throws when a second share sheet opens over the first.
    if (isPending) return;
    setAttemptedState(state);
    mutate(method);
  }
  return { deliverReport, isPending, errorMessage: error && state === attemptedState ? describeError(error) : null };
}
