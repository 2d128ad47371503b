import { capitaliseFirstLetter, formatDate, toOsloDate, toOsloTime } from '@veilogg/domain/format';
import type { Report } from '@veilogg/domain/records';
import { getReportPeriod, REPORT_FILE_FORMATS, type ReportFileFormat } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListCard, ListRow, Section } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';

const FILE_ICONS = { pdf: 'document-text-outline', csv: 'grid-outline' } as const;

export function ReportFacts({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatPeriod } = useFormat();
  const { sentAt, reference, snapshot } = report;
  const { name, email } = snapshot.recipient;
  const delivery =
    sentAt === null ? email : t('detail.sentAt', { date: formatDate(toOsloDate(sentAt)), time: toOsloTime(sentAt) });
  return (
    <ListCard>
      <ListRow
        icon="calendar-outline"
        title={capitaliseFirstLetter(formatPeriod(getReportPeriod(report)))}
        subtitle={t('detail.reference', { reference })}
      />
      <ListRow icon="business-outline" title={name} subtitle={delivery} />
    </ListCard>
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
