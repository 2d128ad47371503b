import type { Report } from '@veilogg/domain/records';
import { describeSendError, getReportState, type SendRefusal } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, BannerLink } from '../../../components/ui/Banner';
import { useLanguage } from '../../../i18n/use-format';
import { getPreviewPath } from '../report-paths';

/** Tells what the report needs from the driver, if anything. */
export function ReportNotice({
  report,
  refusal,
}: {
  report: Report;
  refusal: SendRefusal | null;
}): ReactElement | null {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const state = getReportState(report);

  if (state === 'uncertain') return <Banner tone="warning">{describeSendError('delivery_uncertain', language)}</Banner>;
  if (state === 'changed') {
    return (
      <Banner
        tone="warning"
        action={<BannerLink to={`/reports/${report.id}/correction`} label={t('correction.open')} />}
      >
        {t('changedNotice')}
      </Banner>
    );
  }
  if (refusal === null) return null;
  return (
    <Banner tone="warning" action={<BannerLink to={getPreviewPath(report)} label={t('regenerate')} />}>
      {describeSendError(refusal, language)}
    </Banner>
  );
}
