import type { ExpenseKind } from '@veilogg/domain/records';
import type { IconType } from 'react-icons';
import { IoBoatOutline, IoCarOutline, IoReceiptOutline, IoTicketOutline } from 'react-icons/io5';

export const EXPENSE_ICONS: Record<ExpenseKind, IconType> = {
  parking: IoCarOutline,
  toll: IoTicketOutline,
  ferry: IoBoatOutline,
  other: IoReceiptOutline,
};
