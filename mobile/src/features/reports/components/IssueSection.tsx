import { useNavigation } from '@react-navigation/native';
import { getMonthPeriod } from '@veilogg/domain/format';
import { describeReportIssue, type ReportIssue, type ReportPreview } from '@veilogg/domain/reports';
import { formatRoute } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpandableList, ListRow, Section } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';
import type { StackNavigation } from '../../../navigation/navigation.types';

function openFix(issue: ReportIssue, navigation: StackNavigation): void {
  switch (issue.code) {
    case 'missing_name':
    case 'missing_address':
      return navigation.navigate('Profile');
    case 'missing_recipient':
      return navigation.navigate('RecipientEditor', {});
    case 'drafts_left_out':
      return navigation.navigate('Review', { month: issue.date.slice(0, 7) });
    case 'older_unclaimed_trips':
      return navigation.navigate(
        'Tabs',
        { screen: 'Reports', params: { period: getMonthPeriod(issue.date.slice(0, 7)) } },
        { pop: true },
      );
    case 'blank_amount':
    case 'missing_receipt':
      return navigation.navigate('ExpenseEditor', { tripId: issue.tripId, expenseId: issue.expenseId });
    default:
      return navigation.navigate('TripDetail', { tripId: issue.tripId });
  }
}

const APPEARANCES = {
  blockers: { tone: 'error', icon: 'alert-circle-outline' },
  warnings: { tone: 'warning', icon: 'warning-outline' },
} as const;

interface IssueSectionProps {
  kind: keyof typeof APPEARANCES;
  preview: ReportPreview;
}

export function IssueSection({ kind, preview }: IssueSectionProps): ReactElement | null {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  const navigation = useNavigation<StackNavigation>();
  if (preview[kind].length === 0) return null;

  function renderIssue(issue: ReportIssue, index: number): ReactElement {
    const line = preview.lines.find(({ tripId }) => 'tripId' in issue && tripId === issue.tripId);
    return (
      <ListRow
        key={index}
        {...APPEARANCES[kind]}
        title={describeReportIssue(issue, language)}
        subtitle={line && formatRoute(line, language)}
        onPress={() => openFix(issue, navigation)}
      />
    );
  }
  return (
    <Section title={t(`issues.${kind}`)}>
      <ExpandableList items={preview[kind]} renderRow={renderIssue} />
    </Section>
  );
}
