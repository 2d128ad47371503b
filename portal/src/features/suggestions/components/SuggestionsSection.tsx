import { Anchor, Button } from '@mantine/core';
import type { ChangeSet, Suggestion, TripAggregate } from '@veilogg/domain/records';
import {
  acceptSuggestions,
  denyFerryCrossing,
  describeSuggestion,
  dismissSuggestion,
  listCertainSuggestions,
  listFareFreeCrossings,
  listOpenSuggestions,
} from '@veilogg/domain/suggestions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmark, IoClose, IoPeopleOutline } from 'react-icons/io5';
import { IconButton } from '../../../components/ui/IconButton';
import { List, ListRow } from '../../../components/ui/List';
import { Section } from '../../../components/ui/Section';
import { useLanguage } from '../../../i18n/use-format';
import { useAccount } from '../../account/hooks/use-account';
import { EXPENSE_ICONS } from '../../expenses/expense-icons';
import { useCommit } from '../../sync/hooks/use-commit';
import { useConfirmReportedEdit } from '../../trips/hooks/use-confirm-reported-edit';

const ICONS = { ...EXPENSE_ICONS, passenger: IoPeopleOutline };

interface SuggestionRowProps {
  suggestion: Suggestion;
  onAccept: () => void;
  onDismiss: () => void;
  onDenyFerry: () => void;
}

function SuggestionRow({ suggestion, onAccept, onDismiss, onDenyFerry }: SuggestionRowProps): ReactElement {
  const { t } = useTranslation('suggestions');
  const { title, detail } = describeSuggestion(suggestion, useLanguage());
  const description = (
    <>
      {suggestion.isUncertain ? `${detail} · ${t('uncertain')}` : detail}
      {suggestion.ferryKm > 0 && (
        <Anchor component="button" type="button" display="block" size="xs" py={4} onClick={onDenyFerry}>
          {t('denyFerry')}
        </Anchor>
      )}
    </>
  );
  return (
    <ListRow icon={ICONS[suggestion.kind]} tone="warning" title={title} description={description}>
      {suggestion.status === 'open' && (
        <>
          <Button
            size="xs"
            variant="light"
            leftSection={<IoCheckmark aria-hidden />}
            aria-label={`${t('accept')} ${title}`}
            onClick={onAccept}
          >
            {t('accept')}
          </Button>
          <IconButton
            icon={IoClose}
            label={t(suggestion.kind === 'ferry' ? 'noFare' : 'dismiss', { title })}
            onClick={onDismiss}
          />
        </>
      )}
    </ListRow>
  );
}

export function SuggestionsSection({ aggregate }: { aggregate: TripAggregate }): ReactElement | null {
  const { t } = useTranslation('suggestions');
  const { rateTables } = useAccount();
  const { commitChangeSet } = useCommit();
  const confirmReportedEdit = useConfirmReportedEdit();
  const suggestions = [...listOpenSuggestions(aggregate.suggestions), ...listFareFreeCrossings(aggregate)];
  const certainSuggestions = listCertainSuggestions(aggregate.suggestions);
  if (suggestions.length === 0) return null;

  async function changeTrip(changeSet: ChangeSet): Promise<void> {
    if (await confirmReportedEdit([aggregate.trip])) commitChangeSet(changeSet);
  }

  const acceptAllButton = certainSuggestions.length > 1 && (
    <Button
      size="xs"
      variant="light"
      onClick={() => changeTrip(acceptSuggestions(aggregate, certainSuggestions, rateTables))}
    >
      {t('acceptAll')}
    </Button>
  );
  return (
    <Section title={t('title')} action={acceptAllButton}>
      <List>
        {suggestions.map((suggestion) => (
          <SuggestionRow
            key={suggestion.id}
            suggestion={suggestion}
            onAccept={() => changeTrip(acceptSuggestions(aggregate, [suggestion], rateTables))}
            onDismiss={() => commitChangeSet(dismissSuggestion(suggestion))}
            onDenyFerry={() => changeTrip(denyFerryCrossing(aggregate, suggestion, rateTables))}
          />
        ))}
      </List>
    </Section>
  );
}
