export * from './field-checks';
export * from './form-values';
export * from './limits';
export * from './messages';
export * from './validate-record';
export * from './validate-trip';
