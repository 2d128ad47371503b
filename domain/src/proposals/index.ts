export * from './confirm-groups';
export * from './proposal-texts';
export * from './review-groups';
export * from './undo-confirmations';
