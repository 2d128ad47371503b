import type { TripAggregate } from '@veilogg/domain/records';
import {
  listCertainSuggestions,
  listFareFreeCrossings,
  listOpenSuggestions,
  sortByPassage,
} from '@veilogg/domain/suggestions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { Button, ListCard, Section } from '../../../components/ui';
import { useSuggestionAnswers } from '../hooks/use-suggestion-answers';
import { SuggestionRow } from './SuggestionRow';
import { UnpricedExpenseRow } from './UnpricedExpenseRow';

interface SuggestionsPanelProps {
  aggregate: TripAggregate;
  onLayout: ViewProps['onLayout'];
}

/**
 * Lists the open suggestions, the accepted ones without an amount, and the free ferry crossings whose km are deducted.
 * Each answer is saved at once.
 */
export function SuggestionsPanel({ aggregate, onLayout }: SuggestionsPanelProps): ReactElement | null {
  const { t } = useTranslation('suggestions');
  const answers = useSuggestionAnswers(aggregate.trip);
  const suggestions = [...listOpenSuggestions(aggregate.suggestions), ...listFareFreeCrossings(aggregate)];
  const certainSuggestions = listCertainSuggestions(suggestions);
  const unpricedExpenses = aggregate.expenses.filter(
    ({ fromSuggestion, amountNok }) => fromSuggestion && amountNok === null,
  );
  const items = sortByPassage([...suggestions, ...unpricedExpenses]);
  if (items.length === 0) return null;

  const hasUncertainSuggestion = suggestions.some(({ isUncertain }) => isUncertain);
  const acceptAllButton = certainSuggestions.length > 1 && (
    <Button
      variant="text"
      label={t(hasUncertainSuggestion ? 'acceptCertain' : 'acceptAll')}
      onPress={() => answers.accept(certainSuggestions)}
    />
  );
  return (
    <Section title={t('title')} trailing={acceptAllButton} onLayout={onLayout}>
      <ListCard>
        {items.map((item) =>
          'status' in item ? (
            <SuggestionRow key={item.id} suggestion={item} answers={answers} />
          ) : (
            <UnpricedExpenseRow
              key={item.id}
              expense={item}
              onSelectAmount={(amountNok) => answers.setAmount(item, amountNok)}
            />
          ),
        )}
      </ListCard>
    </Section>
  );
}
