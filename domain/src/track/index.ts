export * from './fix';
export * from './geometry';
export * from './route-projection';
export * from './track-length';
