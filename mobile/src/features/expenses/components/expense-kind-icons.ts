import type { ExpenseKind } from '@veilogg/domain/records';
import type { IconName } from '../../../components/ui';

export const EXPENSE_KIND_ICONS: Record<ExpenseKind, IconName> = {
  parking: 'car-outline',
  toll: 'card-outline',
  ferry: 'boat-outline',
  other: 'receipt-outline',
};
