export * from './help-article';
export * from './help-articles';
