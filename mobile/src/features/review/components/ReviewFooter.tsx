import { type AnsweredGroup, countGroupTrips } from '@veilogg/domain/proposals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Column, Icon, Row } from '../../../components/ui';
import type { GroupConfirmation } from '../hooks/use-confirm-groups';

interface ReviewFooterProps {
  groups: AnsweredGroup[];
  confirmation: GroupConfirmation;
}

export function ReviewFooter({ groups, confirmation }: ReviewFooterProps): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { confirmGroups, undoLastConfirmation, undoableCount, isSaving } = confirmation;
  const readyGroups = groups.filter((group) => group.isReady);
  const isPartlyReady = readyGroups.length > 0 && readyGroups.length < groups.length;
  return (
    <Column gap="xs">
      {undoableCount > 0 && (
        <Row gap="sm">
          <Icon name="checkmark-circle" size={22} color="success" />
          <Column isFlexible>
            <AppText aria-live="polite">{t('confirmed', { count: undoableCount })}</AppText>
          </Column>
          <Button variant="text" label={t('common:undo')} isDisabled={isSaving} onPress={undoLastConfirmation} />
        </Row>
      )}
      {groups.length > 0 && (
        <Button
          icon="checkmark-done"
          label={isPartlyReady ? t('confirmReady', { count: countGroupTrips(readyGroups) }) : t('confirmAll')}
          isDisabled={readyGroups.length === 0}
          isLoading={isSaving}
          onPress={() => confirmGroups(readyGroups)}
        />
      )}
    </Column>
  );
}
