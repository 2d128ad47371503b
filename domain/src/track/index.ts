export * from './build-tracks';
export { type Fix, isFixInRecording, isUsableFix } from './fix';
export * from './geometry';
export * from './progress';
export * from './route-projection';
export { MIN_PAUSE_MS } from './standstills';
export * from './track-length';
