import { Button } from '@mantine/core';
import type { Report } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDocumentTextOutline, IoGridOutline } from 'react-icons/io5';
import { List, ListRow } from '../../../components/ui/List';
import { SectionCard } from '../../../components/ui/Section';
import { useAction } from '../../../hooks/use-action';
import { downloadReportFile } from '../services/report.service';

const ICONS = { pdf: IoDocumentTextOutline, csv: IoGridOutline };

function FileRow({ report, format }: { report: Report; format: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation('reports');
  const download = useAction(() => downloadReportFile(report, format));
  const name = format.toUpperCase();
  return (
    <ListRow icon={ICONS[format]} title={name} description={t(`files.${format}`)}>
      <Button
        variant="default"
        size="xs"
        aria-label={`${t('files.download')} ${name}`}
        loading={download.isPending}
        onClick={() => download.mutate()}
      >
        {t('files.download')}
      </Button>
    </ListRow>
  );
}

export function FilesCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <SectionCard title={t('files.title')} description={report.status === 'sent' ? undefined : t('files.unsentHint')}>
      <List>
        <FileRow report={report} format="pdf" />
        <FileRow report={report} format="csv" />
      </List>
    </SectionCard>
  );
}
