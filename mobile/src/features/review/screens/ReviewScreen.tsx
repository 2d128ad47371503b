import { sumNok } from '@veilogg/domain/allowance';
import { getMonthPeriod } from '@veilogg/domain/format';
import {
  type AnsweredGroup,
  answerGroup,
  countGroupTrips,
  hasProposal,
  type ReviewAnswer,
} from '@veilogg/domain/proposals';
import type { CalendarMonth } from '@veilogg/domain/records';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryScreen, Screen, Section, SummaryCard, useDiscardGuard } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { ReviewFooter } from '../components/ReviewFooter';
import { ReviewGroupCard } from '../components/ReviewGroupCard';
import { useConfirmGroups } from '../hooks/use-confirm-groups';
import { useReview } from '../hooks/use-review';
import type { Review } from '../services/review.queries';

function ReviewSummary({ groups }: { groups: AnsweredGroup[] }): ReactElement {
  const { t } = useTranslation('review');
  const { formatNok } = useFormat();
  const readyGroups = groups.filter((group) => group.isReady);
  return (
    <SummaryCard
      label={t('readyCount', { readyCount: countGroupTrips(readyGroups), draftCount: countGroupTrips(groups) })}
      value={formatNok(sumNok(readyGroups.map((group) => group.totals.totalNok)))}
      notes={[t('nothingClaimedYet')]}
    />
  );
}

function ReviewDone({ month }: { month: CalendarMonth }): ReactElement {
  const { t } = useTranslation('review');
  const { formatMonth } = useFormat();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('doneTitle')}
      message={t('doneMessage', { month: formatMonth(month) })}
      action={{
        label: t('openReport'),
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Reports', params: { period: getMonthPeriod(month) } }, { pop: true }),
      }}
    />
  );
}

function MonthReview({ month, review }: { month: CalendarMonth; review: Review }): ReactElement {
  const { t } = useTranslation('review');
  const confirmation = useConfirmGroups();
  const [editsByGroupId, setEditsByGroupId] = useState<Record<string, ReviewAnswer>>({});
  const groups = review.groups.map((group) => answerGroup(group, editsByGroupId[group.id], review.rateTables));
  useDiscardGuard(groups.some((group) => group.id in editsByGroupId));

  const sections = [
    { title: t('needsAnswer'), groups: groups.filter((group) => !hasProposal(group)) },
    { title: t('proposed'), groups: groups.filter(hasProposal) },
  ].filter((section) => section.groups.length > 0);
  const hasFooter = groups.length > 0 || confirmation.undoableCount > 0;

  return (
    <Screen
      title={t('title')}
      footer={hasFooter ? <ReviewFooter groups={groups} confirmation={confirmation} /> : undefined}
    >
      {groups.length > 0 ? <ReviewSummary groups={groups} /> : <ReviewDone month={month} />}
      {sections.map((section) => (
        <Section key={section.title} title={section.title}>
          {section.groups.map((group) => (
            <ReviewGroupCard
              key={group.id}
              group={group}
              favourites={review.favourites}
              onChangeAnswer={(answer) => setEditsByGroupId((edits) => ({ ...edits, [group.id]: answer }))}
              onConfirm={() => confirmation.confirmGroups([group])}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation('review');
  const { month } = route.params;
  const query = useReview(month);
  return (
    <QueryScreen title={t('title')} query={query}>
      {(review) => <MonthReview month={month} review={review} />}
    </QueryScreen>
  );
}
