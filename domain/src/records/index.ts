export * from './account-records';
export * from './change-set';
export * from './is-deep-equal';
export * from './reference-data';
export * from './report-records';
export * from './synced-record';
export * from './trip-records';
