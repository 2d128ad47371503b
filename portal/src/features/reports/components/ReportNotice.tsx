import { Button } from '@mantine/core';
import type { Report } from '@veilogg/domain/records';
import { describeSendError, getReportState, type SendRefusal } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Banner } from '../../../components/ui/Banner';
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

  function renderLink(to: string, label: string): ReactElement {
    return (
      <Button component={Link} to={to} size="xs" variant="default">
        {label}
      </Button>
    );
  }

  if (state === 'uncertain') return <Banner tone="warning">{describeSendError('delivery_uncertain', language)}</Banner>;
  if (state === 'changed') {
    return (
      <Banner tone="warning" action={renderLink(`/reports/${report.id}/correction`, t('correction.open'))}>
        {t('changedNotice')}
      </Banner>
    );
  }
  if (refusal === null) return null;
  return (
    <Banner tone="warning" action={renderLink(getPreviewPath(report), t('regenerate'))}>
      {describeSendError(refusal, language)}
    </Banner>
  );
}
