import type { AnsweredGroup } from '@veilogg/domain/proposals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, IconButton, IconTile, Row } from '../../../components/ui';
import { TRIP_TYPE_ICONS } from '../../trips/components/trip-type-icons';

interface ProposalSummaryProps {
  group: AnsweredGroup;
  reason: string;
  onEdit: () => void;
}

export function ProposalSummary({ group, reason, onEdit }: ProposalSummaryProps): ReactElement {
  const { t } = useTranslation('review');
  const isWork = group.answer.type === 'work';
  const passengerNames = group.items[0].proposal.details?.passengerNames ?? [];
  return (
    <Row>
      <IconTile name={TRIP_TYPE_ICONS[group.answer.type]} tone={isWork ? 'info' : 'neutral'} />
      <Column isFlexible gap="xs">
        <AppText>{isWork ? group.answer.purpose : t('private')}</AppText>
        {passengerNames.length > 0 && <AppText>{t('passengers', { names: passengerNames.join(', ') })}</AppText>}
        <AppText variant="caption" color="secondary">
          {reason}
        </AppText>
      </Column>
      <IconButton icon="create-outline" label={t('change')} onPress={onEdit} />
    </Row>
  );
}
