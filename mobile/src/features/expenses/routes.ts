import type { ScreenComponents } from '../../navigation/navigation.types';
import { ExpenseEditorScreen } from './screens/ExpenseEditorScreen';

export type ExpensesParamList = {
  /** Without `expenseId`, a new expense. */
  ExpenseEditor: { tripId: string; expenseId?: string };
};

export const EXPENSES_SCREENS: ScreenComponents<ExpensesParamList> = { ExpenseEditor: ExpenseEditorScreen };
