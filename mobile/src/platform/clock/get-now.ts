import { toInstant } from '@veilogg/domain/format';
import type { Instant } from '@veilogg/domain/records';
import type { Clock } from './clock.types';

export function getNow(clock: Clock): Instant {
  return toInstant(clock.getNowMs());
}
