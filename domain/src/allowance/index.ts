export * from './logbook-totals';
export * from './price-trip';
export * from './rates';
export * from './units';
