import { Button } from '@mantine/core';
import {
  type AnsweredGroup,
  answerGroup,
  hasProposal,
  listReviewGroups,
  type ReviewAnswer,
} from '@veilogg/domain/proposals';
import type { CalendarMonth, TollPoint } from '@veilogg/domain/records';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { List } from '../../../components/ui/List';
import { SectionCard } from '../../../components/ui/Section';
import { useUnsavedChanges } from '../../../hooks/use-unsaved-changes';
import { useFormat } from '../../../i18n/use-format';
import { useAccount } from '../../account/hooks/use-account';
import type { Logbook } from '../../logbook/services/logbook.service';
import { useConfirmGroups } from '../hooks/use-confirm-groups';
import { ReviewGroupRow } from './ReviewGroupRow';
import { ReviewSummary } from './ReviewSummary';

interface MonthReviewProps {
  month: CalendarMonth;
  history: Logbook;
  tollPoints: TollPoint[];
}

export function MonthReview({ month, history, tollPoints }: MonthReviewProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { formatMonth } = useFormat();
  const { favourites, rateTables } = useAccount();
  const { confirmGroups, undoableTripCount, undoLatest, isSaving } = useConfirmGroups(history.trips);
  const [editsByGroupId, setEditsByGroupId] = useState<Record<string, Partial<ReviewAnswer>>>({});
  const proposedGroups = useMemo(
    () => listReviewGroups(month, history, { favourites, tollPoints }),
    [month, history, favourites, tollPoints],
  );
  const groups = proposedGroups.map((group) => answerGroup(group, editsByGroupId[group.id], rateTables));
  useUnsavedChanges(
    groups.some(({ id }) => id in editsByGroupId),
    'page',
  );

  function renderSection(title: string, sectionGroups: AnsweredGroup[]): ReactElement | null {
    if (sectionGroups.length === 0) return null;
    return (
      <SectionCard title={title}>
        <List>
          {sectionGroups.map((group) => (
            <ReviewGroupRow
              key={group.id}
              group={group}
              canConfirm={group.isReady && !isSaving}
              onAnswer={(edits) =>
                setEditsByGroupId({ ...editsByGroupId, [group.id]: { ...editsByGroupId[group.id], ...edits } })
              }
              onConfirm={() => confirmGroups([group])}
            />
          ))}
        </List>
      </SectionCard>
    );
  }

  const undoButton = (
    <Button size="xs" variant="default" disabled={isSaving} onClick={undoLatest}>
      {t('common:undo')}
    </Button>
  );
  return (
    <>
      {groups.length > 0 && <ReviewSummary groups={groups} isSaving={isSaving} onConfirm={confirmGroups} />}
      {undoableTripCount > 0 && (
        <Banner tone="success" action={undoButton}>
          {t('confirmed', { count: undoableTripCount })}
        </Banner>
      )}
      {renderSection(
        t('needsAnswer'),
        groups.filter((group) => !hasProposal(group)),
      )}
      {renderSection(t('proposed'), groups.filter(hasProposal))}
      {groups.length === 0 && (
        <Card>
          <EmptyState
            icon={IoCheckmarkDoneOutline}
            tone="success"
            title={t('doneTitle')}
            description={t('doneMessage', { month: formatMonth(month) })}
          >
            <Button component={Link} to={`/reports?month=${month}`}>
              {t('openReport')}
            </Button>
          </EmptyState>
        </Card>
      )}
    </>
  );
}
