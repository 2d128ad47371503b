import { expect, it } from 'vitest';
import { buildSuggestion } from '../../test/builders';
import { describePriceHint, describeSuggestion } from './suggestion-texts';

it('describes a toll with its time and estimate', () => {
  expect(describeSuggestion(buildSuggestion(), 'en')).toEqual({
    title: 'Ring 1 Nord',
    detail: 'Toll · 08:05 · about NOK\u00a038.00',
  });
});

it('describes a ferry with its deduction', () => {
  const suggestion = buildSuggestion({ kind: 'ferry', estimatedNok: null, ferryKm: 8 });
  expect(describeSuggestion(suggestion, 'nb').detail).toBe('Ferje · 08:05 · 8,0\u00a0km trukket fra');
});

it('describes unnamed passengers by their count', () => {
  const suggestion = buildSuggestion({ kind: 'passenger', label: '', passengerNames: ['', ''] });
  expect(describeSuggestion(suggestion, 'en').title).toBe('Passengers: 2');
});

it('describes a price hint with its amount', () => {
  expect(describePriceHint({ kind: 'last_paid', amountNok: 30.4 }, 'nb')).toBe('Sist betalt kr\u00a030,40');
});
