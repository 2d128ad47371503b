import { createContext, use, useEffect } from 'react';

/** Keeps the hint or error under a focused field above the keyboard. */
export const DEFAULT_KEYBOARD_CLEARANCE = 56;

export const KeyboardClearanceContext = createContext<((clearance: number) => void) | null>(null);

/** While `isFocused`, makes the enclosing `Screen` keep `clearance` points visible under the field. */
export function useKeyboardClearance(clearance: number, isFocused: boolean): void {
  const setClearance = use(KeyboardClearanceContext);
  useEffect(() => {
    if (!isFocused) return;
    setClearance?.(clearance);
    return () => setClearance?.(DEFAULT_KEYBOARD_CLEARANCE);
  }, [setClearance, clearance, isFocused]);
}
