export * from './expense-form';
