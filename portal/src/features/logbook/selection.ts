export interface Selection {
  ids: ReadonlySet<string>;
  /** The row that was toggled last, from which Shift extends. */
  anchorId: string | null;
}

/** Toggles `id`. With `isRange`, every row between the anchor and `id` gets the same state. */
export function toggleSelection(
  { ids, anchorId }: Selection,
  rowIds: string[],
  id: string,
  isRange: boolean,
): Selection {
  const rowIndex = rowIds.indexOf(id);
  const anchorIndex = isRange && anchorId !== null && rowIds.includes(anchorId) ? rowIds.indexOf(anchorId) : rowIndex;
  const toggledIds = rowIds.slice(Math.min(rowIndex, anchorIndex), Math.max(rowIndex, anchorIndex) + 1);
  const otherIds = [...ids].filter((otherId) => !toggledIds.includes(otherId));
  return { ids: new Set(ids.has(id) ? otherIds : [...otherIds, ...toggledIds]), anchorId: id };
}
