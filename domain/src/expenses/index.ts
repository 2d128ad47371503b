export * from './expense-form';
export * from './move-expenses';
export * from './receipt-image';
