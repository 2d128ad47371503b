/** Compares JSON values. The order of an object's keys does not matter. */
export function isDeepEqual(a: unknown, b: unknown): boolean {
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return a === b;
  const entriesOfA = Object.entries(a);
  const valuesOfB = new Map(Object.entries(b));
  return (
    entriesOfA.length === valuesOfB.size && entriesOfA.every(([key, value]) => isDeepEqual(value, valuesOfB.get(key)))
  );
}
