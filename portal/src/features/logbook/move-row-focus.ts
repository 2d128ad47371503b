/** Moves the focus from `control` to the control in the same column of the adjacent table row, if there is one. */
export function moveRowFocus(control: Element, direction: 'up' | 'down'): void {
  const cell = control.closest('td');
  const row = cell?.parentElement;
  if (!cell || !row) return;
  const adjacentRow = direction === 'up' ? row.previousElementSibling : row.nextElementSibling;
  const adjacentControl = adjacentRow?.children[cell.cellIndex]?.querySelector<HTMLElement>('a, button, input');
  adjacentControl?.focus();
  if (adjacentControl instanceof HTMLInputElement) adjacentControl.select();
}
