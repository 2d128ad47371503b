import { capitaliseFirstLetter, formatDate, toOsloDate, toOsloTime } from '@veilogg/domain/format';
import type { Report } from '@veilogg/domain/records';
import { getReportPeriod, REPORT_FILE_FORMATS, type ReportFileFormat } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FigureRow, Icon, ListCard, ListRow, Section } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';

const FILE_ICONS = { pdf: 'document-text-outline', csv: 'grid-outline' } as const;

export function ReportFacts({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatPeriod } = useFormat();
  const { sentAt } = report;
  return (
    <Card>
      <FigureRow label={t('detail.period')} value={capitaliseFirstLetter(formatPeriod(getReportPeriod(report)))} />
      <FigureRow label={t('recipient.title')} value={report.recipientName} />
      <FigureRow label={t('detail.reference')} value={report.reference} />
      {sentAt !== null && (
        <FigureRow label={t('detail.sentAt')} value={`${formatDate(toOsloDate(sentAt))} ${toOsloTime(sentAt)}`} />
      )}
    </Card>
  );
}

export function FileSection({ onShare }: { onShare: (format: ReportFileFormat) => void }): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <Section title={t('files.title')}>
      <ListCard>
        {REPORT_FILE_FORMATS.map((format) => (
          <ListRow
            key={format}
            icon={FILE_ICONS[format]}
            title={format.toUpperCase()}
            subtitle={t(`files.${format}`)}
            trailing={<Icon name="share-outline" />}
            onPress={() => onShare(format)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
