export * from './expense-form';
export * from './receipt-image';
