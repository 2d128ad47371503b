import { sumKm } from '@veilogg/domain/allowance';
import {
  type AnsweredGroup,
  describeProposal,
  formatGroupDates,
  formatGroupRoute,
  hasProposal,
  type ReviewAnswer,
} from '@veilogg/domain/proposals';
import type { Favourite } from '@veilogg/domain/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Column, Row, ValueRow } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import { AnswerEditor } from './AnswerEditor';
import { ProposalSummary } from './ProposalSummary';
import { ReviewTripList } from './ReviewTripList';

function GroupHeading({ group, route }: { group: AnsweredGroup; route: string }): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { language, formatKm, formatNok } = useFormat();
  const { workKm, privateKm, expensesNok, totalNok } = group.totals;
  const figures = [
    formatGroupDates(group, language),
    t('common:tripCount', { count: group.items.length }),
    formatKm(sumKm([workKm, privateKm])),
  ];
  if (expensesNok > 0) figures.push(t('expenses', { amount: formatNok(expensesNok) }));
  return (
    <Column gap="xs">
      <ValueRow value={<AppText variant="strong">{formatNok(totalNok)}</AppText>}>
        <AppText variant="strong" role="heading">
          {route}
        </AppText>
      </ValueRow>
      <AppText variant="caption" color="secondary">
        {figures.join(' · ')}
      </AppText>
    </Column>
  );
}

interface ReviewGroupCardProps {
  group: AnsweredGroup;
  favourites: Favourite[];
  onChangeAnswer: (answer: ReviewAnswer) => void;
  onConfirm: () => void;
}

export function ReviewGroupCard({ group, favourites, onChangeAnswer, onConfirm }: ReviewGroupCardProps): ReactElement {
  const { t } = useTranslation('review');
  const { language } = useFormat();
  const [isEditing, setIsEditing] = useState(!hasProposal(group));
  const [isExpanded, setIsExpanded] = useState(false);
  const route = formatGroupRoute(group, favourites, language);
  const reason = describeProposal(group.items[0].proposal, language);
  return (
    <Card>
      <GroupHeading group={group} route={route} />
      {!hasProposal(group) && <AppText color="warning">{reason}</AppText>}
      {isEditing ? (
        <AnswerEditor group={group} onChange={onChangeAnswer} />
      ) : (
        <ProposalSummary group={group} reason={reason} onEdit={() => setIsEditing(true)} />
      )}
      {isExpanded && <ReviewTripList group={group} />}
      <Row justify="space-between" isWrapping>
        <Button
          variant="text"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'hideTrips' : 'showTrips')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        <Button
          variant="secondary"
          label={t('confirm')}
          accessibilityLabel={t('confirmRoute', { route })}
          isDisabled={!group.isReady}
          onPress={onConfirm}
        />
      </Row>
    </Card>
  );
}
