import { Box, Button, Group, Text } from '@mantine/core';
import type { ReportHeader } from '@veilogg/domain/records';
import { getReportState } from '@veilogg/domain/reports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { List } from '../../../components/ui/List';
import { QueryContent } from '../../../components/ui/QueryContent';
import { SectionCard } from '../../../components/ui/Section';
import { useFormat } from '../../../i18n/use-format';
import { useReportHeaders } from '../hooks/use-report-queries';
import { useReportTitle } from '../hooks/use-report-title';
import classes from './ReportLayout.module.css';
import { ReportStateBadge } from './ReportStateBadge';

const PAGE_SIZE = 12;

function ReportLink({ report }: { report: ReportHeader }): ReactElement {
  const { formatNok } = useFormat();
  const getTitle = useReportTitle();
  return (
    <NavLink className={classes.rowLink} to={`/reports/${report.id}`}>
      <Box flex={1} miw={0}>
        <Group justify="space-between" wrap="nowrap" gap="xs" align="flex-start">
          <Text size="sm" fw={600}>
            {getTitle(report)}
          </Text>
          <Text size="sm" fw={700} flex="none">
            {formatNok(report.totalNok)}
          </Text>
        </Group>
        <Group justify="space-between" wrap="nowrap" gap="xs" mt={2}>
          <Text size="xs" c="dimmed" truncate>
            {report.recipientName}
          </Text>
          <ReportStateBadge report={report} />
        </Group>
      </Box>
    </NavLink>
  );
}

export function ReportHistory(): ReactElement {
  const { t } = useTranslation('reports');
  const query = useReportHeaders();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const reports = (query.data ?? []).filter((report) => getReportState(report) !== 'discarded');
  return (
    <QueryContent query={query} skeletonHeightsPx={[160]}>
      {() => (
        <SectionCard title={t('history.title')} description={reports.length === 0 ? t('history.empty') : undefined}>
          <List>
            {reports.slice(0, rowCount).map((report) => (
              <li key={report.id}>
                <ReportLink report={report} />
              </li>
            ))}
          </List>
          {reports.length > rowCount && (
            <Button variant="subtle" onClick={() => setRowCount(rowCount + PAGE_SIZE)}>
              {t('history.showMore')}
            </Button>
          )}
        </SectionCard>
      )}
    </QueryContent>
  );
}
