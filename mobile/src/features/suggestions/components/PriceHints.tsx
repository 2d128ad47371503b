import type { Expense } from '@veilogg/domain/records';
import { describePriceHint, type PriceHint } from '@veilogg/domain/suggestions';
import type { ReactElement } from 'react';
import { Chip, type IconName, Row } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';
import { usePriceHints } from '../hooks/use-price-hints';

const HINT_ICONS: Record<PriceHint['kind'], IconName> = {
  hour_rule: 'time-outline',
  last_paid: 'receipt-outline',
  list_price: 'pricetag-outline',
};

interface PriceHintsProps {
  expense: Expense;
  onSelect: (amountNok: number) => void;
}

/** Offers likely amounts for a toll or a ferry that came from a suggestion. */
export function PriceHints({ expense, onSelect }: PriceHintsProps): ReactElement | null {
  const language = useLanguage();
  const { data: hints = [] } = usePriceHints(expense);
  if (hints.length === 0) return null;
  return (
    <Row isWrapping gap="sm">
      {hints.map((hint) => (
        <Chip
          key={hint.kind}
          icon={HINT_ICONS[hint.kind]}
          label={describePriceHint(hint, language)}
          onPress={() => onSelect(hint.amountNok)}
        />
      ))}
    </Row>
  );
}
