import type { Clock } from './clock.types';

export const clockAdapter: Clock = {
  getNowMs: () => Date.now(),
};
