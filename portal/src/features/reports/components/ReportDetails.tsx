import { Text } from '@mantine/core';
import { formatDate, toOsloDate, toOsloTime } from '@veilogg/domain/format';
import { findSendRefusal, getTotalLabel, isCorrection } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoMailOutline } from 'react-icons/io5';
import { List, ListRow } from '../../../components/ui/List';
import { SectionCard } from '../../../components/ui/Section';
import { useLanguage } from '../../../i18n/use-format';
import type { StoredReport } from '../services/report.service';
import { CopyButton } from './CopyButton';
import { FilesCard } from './FilesCard';
import { PayrollTable } from './PayrollTable';
import { PrivateLines } from './PrivateLines';
import { ReportLayout } from './ReportLayout';
import { ReportNotice } from './ReportNotice';
import { ReportStateBadge } from './ReportStateBadge';
import { SendActions } from './SendActions';
import { StatedLines } from './StatedLines';
import { TotalsCard } from './TotalsCard';

export function ReportDetails({ report, source }: StoredReport): ReactElement {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const { snapshot, sentAt } = report;
  const isSent = report.status === 'sent';
  const refusal = isSent ? null : findSendRefusal(report, source);

  const controls = (
    <>
      <SectionCard title={t('delivery')} action={<ReportStateBadge report={report} />}>
        <List>
          <ListRow icon={IoMailOutline} title={snapshot.recipient.name} description={snapshot.recipient.email} />
        </List>
        {sentAt && (
          <Text size="sm" c="dimmed">
            {t('sentAt', { date: formatDate(toOsloDate(sentAt)), time: toOsloTime(sentAt) })}
          </Text>
        )}
        {!isSent && <SendActions report={report} canEmail={refusal === null} />}
        {isSent && report.kind !== 'copy' && <CopyButton report={report} />}
      </SectionCard>
      <FilesCard report={report} />
    </>
  );
  return (
    <>
      <ReportNotice report={report} refusal={refusal} />
      <ReportLayout controls={controls}>
        <TotalsCard label={getTotalLabel(report, language)} changes={snapshot} />
        <PayrollTable changes={snapshot} />
        <StatedLines changes={snapshot} isCorrection={isCorrection(snapshot)} />
        <PrivateLines lines={snapshot.privateLines} />
      </ReportLayout>
    </>
  );
}
