import { useNavigation } from '@react-navigation/native';
import { describeReportIssue, type ReportIssue, type ReportPreview } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Section } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';
import type { StackNavigation } from '../../../navigation/navigation.types';
import { ExpandableList } from './ExpandableList';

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
        { screen: 'Reports', params: { month: issue.date.slice(0, 7) } },
        { pop: true },
      );
    case 'blank_amount':
    case 'missing_receipt':
      return navigation.navigate('ExpenseEditor', { tripId: issue.tripId, expenseId: issue.expenseId });
    default:
      return navigation.navigate('TripDetail', { tripId: issue.tripId });
  }
}

interface IssueSectionProps {
  title: string;
  tone: 'error' | 'warning';
  issues: ReportIssue[];
}

function IssueSection({ title, tone, issues }: IssueSectionProps): ReactElement | null {
  const language = useLanguage();
  const navigation = useNavigation<StackNavigation>();
  if (issues.length === 0) return null;
  const icon = tone === 'error' ? 'alert-circle-outline' : 'warning-outline';
  return (
    <Section title={title}>
      <ExpandableList
        items={issues}
        renderRow={(issue, index) => (
          <ListRow
            key={index}
            icon={icon}
            tone={tone}
            title={describeReportIssue(issue, language)}
            onPress={() => openFix(issue, navigation)}
          />
        )}
      />
    </Section>
  );
}

export function IssueSections({ preview }: { preview: ReportPreview }): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <>
      <IssueSection title={t('issues.blockers')} tone="error" issues={preview.blockers} />
      <IssueSection title={t('issues.warnings')} tone="warning" issues={preview.warnings} />
    </>
  );
}
