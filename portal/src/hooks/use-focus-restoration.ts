import { useEffect, useState } from 'react';

/** On unmount, returns the focus to the element that had it on mount, unless another element has taken it. */
export function useFocusRestoration(): void {
  const [openerElement] = useState(document.activeElement);
  useEffect(
    () => () => {
      if (document.activeElement === document.body && openerElement instanceof HTMLElement) openerElement.focus();
    },
    [openerElement],
  );
}
