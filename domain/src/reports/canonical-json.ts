import { sortByKey } from './sort-by-key';

/** Serialises with sorted keys, so that equal values give equal text also after a round trip through `jsonb`. */
export function toCanonicalJson(value: unknown, ignoredKeys: string[] = []): string {
  return JSON.stringify(value, (key, child: unknown) => {
    if (ignoredKeys.includes(key)) return undefined;
    if (typeof child !== 'object' || child === null || Array.isArray(child)) return child;
    return Object.fromEntries(sortByKey(Object.entries(child), ([childKey]) => childKey));
  });
}
