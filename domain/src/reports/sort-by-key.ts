/** Returns a stably sorted copy. Keys are compared by code unit, which gives the same order on every device. */
export function sortByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}
