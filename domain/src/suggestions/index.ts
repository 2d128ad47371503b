export * from './answer-suggestion';
export * from './passenger-suggestion';
export * from './price-hints';
export * from './suggest-from-track';
export * from './suggestion-texts';
