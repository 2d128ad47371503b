export * from './field-checks';
export * from './limits';
export * from './messages';
export * from './validate-record';
export * from './validate-trip';
