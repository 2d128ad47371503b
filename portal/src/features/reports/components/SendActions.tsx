import { Button, Group } from '@mantine/core';
import { type Report, tagRecords } from '@veilogg/domain/records';
import { describeSendError, getReportState } from '@veilogg/domain/reports';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPaperPlaneOutline } from 'react-icons/io5';
import { useNavigate } from 'react-router';
import { hasErrorCode } from '../../../api/api-error';
import { Banner } from '../../../components/ui/Banner';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { ErrorBanner } from '../../../components/ui/ErrorBanner';
import { showSuccessToast } from '../../../components/ui/toast';
import { useLanguage } from '../../../i18n/use-format';
import { useCommit } from '../../sync/hooks/use-commit';
import { getPreviewPath } from '../report-paths';
import { type Delivery, sendReport } from '../services/report.service';

/** The actions of a report that is not recorded as sent. */
export function SendActions({ report, canEmail }: { report: Report; canEmail: boolean }): ReactElement {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const navigate = useNavigate();
  const { confirm } = useConfirm();
  const { commitChangeSet } = useCommit();
  const name = report.recipientName;
  const state = getReportState(report);
  const delivery = useMutation({
    mutationFn: (options: Delivery) => sendReport(report, options),
    onSuccess: () => showSuccessToast(t('send.done', { name })),
  });

  function confirmAction(action: 'resend' | 'markAsSent' | 'discard'): Promise<boolean> {
    return confirm({
      title: t(`${action}.title`),
      message: t(`${action}.message`, { name }),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: action === 'discard',
    });
  }

  async function sendEmail(): Promise<void> {
    const isResend = state === 'uncertain';
    if (!isResend || (await confirmAction('resend')))
      delivery.mutate({ deliveryMethod: 'email', isResendConfirmed: isResend });
  }

  async function markAsSent(): Promise<void> {
    if (await confirmAction('markAsSent')) delivery.mutate({ deliveryMethod: 'external' });
  }

  async function discardReport(): Promise<void> {
    if (!(await confirmAction('discard'))) return;
    commitChangeSet(
      { upserts: tagRecords('report', [{ ...report, isDiscarded: true }]) },
      () => void navigate(getPreviewPath(report)),
    );
  }

  return (
    <>
      {hasErrorCode(delivery.error, 'rate_limited') ? (
        <Banner tone="error">{describeSendError('rate_limited', language)}</Banner>
      ) : (
        <ErrorBanner error={delivery.error} />
      )}
      <Button
        size="md"
        leftSection={<IoPaperPlaneOutline size={18} aria-hidden />}
        disabled={!canEmail}
        loading={delivery.isPending}
        onClick={sendEmail}
      >
        {t('send.button')}
      </Button>
      <Group justify="space-between" gap={0}>
        <Button variant="subtle" size="xs" disabled={delivery.isPending} onClick={markAsSent}>
          {t('markAsSent.button')}
        </Button>
        {state !== 'discarded' && (
          <Button variant="subtle" color="red" size="xs" disabled={delivery.isPending} onClick={discardReport}>
            {t('discard.button')}
          </Button>
        )}
      </Group>
    </>
  );
}
