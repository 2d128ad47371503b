import type { TripAggregate } from '@veilogg/domain/records';
import { listCertainSuggestions, listFareFreeCrossings, listOpenSuggestions } from '@veilogg/domain/suggestions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, Section } from '../../../components/ui';
import { useSuggestionAnswers } from '../hooks/use-suggestion-answers';
import { SuggestionRow } from './SuggestionRow';

/** Lists the open suggestions, and the free ferry crossings whose km are deducted. Each answer is saved at once. */
export function SuggestionsPanel({ aggregate }: { aggregate: TripAggregate }): ReactElement | null {
  const { t } = useTranslation('suggestions');
  const answers = useSuggestionAnswers(aggregate.trip);
  const suggestions = [...listOpenSuggestions(aggregate.suggestions), ...listFareFreeCrossings(aggregate)];
  const certainSuggestions = listCertainSuggestions(suggestions);
  if (suggestions.length === 0) return null;

  const hasUncertainSuggestion = suggestions.some(({ isUncertain }) => isUncertain);
  const acceptAllButton = certainSuggestions.length > 1 && (
    <Button
      variant="text"
      label={t(hasUncertainSuggestion ? 'acceptCertain' : 'acceptAll')}
      onPress={() => answers.accept(certainSuggestions)}
    />
  );
  return (
    <Section title={t('title')} trailing={acceptAllButton}>
      <ListCard>
        {suggestions.map((suggestion) => (
          <SuggestionRow key={suggestion.id} suggestion={suggestion} answers={answers} />
        ))}
      </ListCard>
    </Section>
  );
}
