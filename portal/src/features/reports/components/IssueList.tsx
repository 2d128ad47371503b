import { Box, Button } from '@mantine/core';
import { describeReportIssue, type ReportIssue } from '@veilogg/domain/reports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAlertCircle, IoChevronForward, IoWarning } from 'react-icons/io5';
import { Link } from 'react-router';
import { IconTile } from '../../../components/ui/IconTile';
import { List } from '../../../components/ui/List';
import { SectionCard } from '../../../components/ui/Section';
import { useLanguage } from '../../../i18n/use-format';
import { useTripPanel } from '../../trips/hooks/use-trip-panel';
import classes from './ReportLayout.module.css';

const COLLAPSED_ROW_COUNT = 5;
const APPEARANCES = {
  blockers: { tone: 'error', icon: IoAlertCircle },
  warnings: { tone: 'warning', icon: IoWarning },
} as const;

export function IssueList({
  kind,
  issues,
}: {
  kind: keyof typeof APPEARANCES;
  issues: ReportIssue[];
}): ReactElement | null {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const { getTripLink } = useTripPanel();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  if (issues.length === 0) return null;

  function getFixLink(issue: ReportIssue): string {
    if ('expenseId' in issue) return getTripLink(issue.tripId, issue.expenseId);
    if ('tripId' in issue) return getTripLink(issue.tripId);
    if ('date' in issue)
      return `/${issue.code === 'drafts_left_out' ? 'review' : 'reports'}?month=${issue.date.slice(0, 7)}`;
    return issue.code === 'missing_recipient' ? '/settings/recipients' : '/settings/profile';
  }

  return (
    <SectionCard title={t(`issues.${kind}`)}>
      <List>
        {issues.slice(0, rowCount).map((issue) => (
          <li key={JSON.stringify(issue)}>
            <Link className={classes.rowLink} to={getFixLink(issue)}>
              <IconTile {...APPEARANCES[kind]} sizePx={28} />
              <Box flex={1}>{describeReportIssue(issue, language)}</Box>
              <IoChevronForward aria-hidden />
            </Link>
          </li>
        ))}
      </List>
      {issues.length > rowCount && (
        <Button variant="subtle" size="xs" onClick={() => setRowCount(Infinity)}>
          {t('issues.showAll', { issueCount: issues.length })}
        </Button>
      )}
    </SectionCard>
  );
}
