export * from './calendar';
export * from './create-formatters';
export * from './format-date';
export * from './format-number';
export * from './normalise-text';
export * from './oslo-time';
export * from './parse-number';
export * from './time-units';
