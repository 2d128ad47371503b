import { toInstant } from '../format';
import { type Instant, type SyncedRecord, UNSAVED } from '../records';
import { toCanonicalJson } from './canonical-json';

/** Returns what to add to the device's clock to get the server's. */
export function computeClockOffsetMs(serverTime: Instant, deviceTimeMs: number): number {
  return Date.parse(serverTime) - deviceTimeMs;
}

/** Returns the `updatedAt` of an edit: `serverTimeMs`, but always later than the version that it replaces. */
export function createStamp(serverTimeMs: number, replacedUpdatedAt: Instant = UNSAVED): Instant {
  return toInstant(Math.max(serverTimeMs, Date.parse(replacedUpdatedAt) + 1));
}

/** Replaces `UNSAVED`, and a stamp from the future, which would win against every edit until that time. */
export function capStamp(updatedAt: Instant, now: Instant, replacedUpdatedAt?: Instant): Instant {
  if (updatedAt === UNSAVED) return now;
  if (updatedAt <= now) return updatedAt;
  const maxStamp = createStamp(Date.parse(now), replacedUpdatedAt);
  return updatedAt < maxStamp ? updatedAt : maxStamp;
}

/** The latest `updatedAt` wins. Equal stamps are ordered by content, so that the order of arrival has no effect. */
export function isSuperseded(edit: SyncedRecord, stored: SyncedRecord): boolean {
  if (edit.updatedAt !== stored.updatedAt) return edit.updatedAt < stored.updatedAt;
  return toCanonicalJson(edit) < toCanonicalJson(stored);
}
