import type { LocationAccess } from '../../../platform/location/location.types';

export type AccessBlocker = 'serviceOff' | 'denied' | 'approximate';

/** Returns what the user must change in the system settings before a trip can be recorded. */
export function findAccessBlocker({ permission, isPrecise, isServiceEnabled }: LocationAccess): AccessBlocker | null {
  // With location switched off, iOS also reports the permission as denied.
  if (!isServiceEnabled) return 'serviceOff';
  if (permission === 'denied') return 'denied';
  return permission === 'undetermined' || isPrecise ? null : 'approximate';
}

export function canRecord(access: LocationAccess): boolean {
  return access.permission !== 'undetermined' && findAccessBlocker(access) === null;
}
