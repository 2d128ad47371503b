import { describe, expect, it } from 'vitest';
import { buildExpense } from '../../test/builders';
import type { Expense } from '../records';
import { applyExpenseForm, createExpense, type ExpenseFormValues, toExpenseFormValues } from './expense-form';

function submitForm(expense: Expense, edits: Partial<ExpenseFormValues>, latestExpense = expense) {
  const initialValues = toExpenseFormValues(expense, 'nb');
  return applyExpenseForm(latestExpense, { initialValues, values: { ...initialValues, ...edits } });
}

describe('createExpense', () => {
  it("is dated by the trip's start in Oslo", () => {
    expect(createExpense({ id: 'trip', startedAt: '2026-04-30T22:30:00.000Z' }, 'expense').date).toBe('2026-05-01');
  });
});

describe('applyExpenseForm', () => {
  it.each([
    ['45,50', 45.5],
    ['kr 45,-', 45],
    ['1 234,50', 1234.5],
    ['0', 0],
    ['100 000', 100_000],
  ])('reads the amount %j as %d', (amountNok, expectedNok) => {
    expect(submitForm(buildExpense(), { amountNok })).toMatchObject({
      expense: { amountNok: expectedNok },
      issues: [],
    });
  });

  it.each([
    ['-0,01', 'out_of_range'],
    ['100000,01', 'out_of_range'],
    ['1.234', 'ambiguous_number'],
    ['', 'required'],
  ])('rejects the amount %j with %s', (amountNok, code) => {
    expect(submitForm(buildExpense(), { amountNok }).issues).toMatchObject([{ field: 'amountNok', code }]);
  });

  it('accepts a blank amount on an accepted suggestion', () => {
    expect(submitForm(buildExpense({ amountNok: null, fromSuggestion: true }), { note: 'Ring 1' }).issues).toEqual([]);
  });

  it('reports no change for the same amount in another notation', () => {
    expect(submitForm(buildExpense(), { amountNok: 'kr 45' }).isChanged).toBe(false);
  });

  it('keeps an amount that was synced while the form was open', () => {
    const expense = buildExpense();
    expect(submitForm(expense, { note: 'P-hus' }, { ...expense, amountNok: 60 }).expense).toMatchObject({
      amountNok: 60,
      note: 'P-hus',
    });
  });
});
