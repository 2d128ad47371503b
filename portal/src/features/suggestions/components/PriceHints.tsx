import { Button, Group } from '@mantine/core';
import type { Expense, Trip } from '@veilogg/domain/records';
import { describePriceHint, listPriceHints } from '@veilogg/domain/suggestions';
import type { ReactElement } from 'react';
import { useLanguage } from '../../../i18n/use-format';
import { useTripHistory } from '../../trips/hooks/use-trip-history';
import { useTollPoints } from '../hooks/use-toll-points';

interface PriceHintsProps {
  trip: Trip;
  expense: Expense;
  onSelect: (amountNok: number) => void;
}

export function PriceHints({ trip, expense, onSelect }: PriceHintsProps): ReactElement | null {
  const language = useLanguage();
  const history = useTripHistory(trip);
  const { data: tollPoints } = useTollPoints();
  const hints = history && tollPoints ? listPriceHints(expense, history, tollPoints) : [];
  if (hints.length === 0) return null;
  return (
    <Group gap={6}>
      {hints.map((hint) => (
        <Button key={hint.kind} variant="light" size="xs" radius="xl" onClick={() => onSelect(hint.amountNok)}>
          {describePriceHint(hint, language)}
        </Button>
      ))}
    </Group>
  );
}
