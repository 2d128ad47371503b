export * from './attach-favourites';
export * from './favourite-form';
export * from './favourite-visits';
export * from './locate-address';
export * from './search-favourites';
