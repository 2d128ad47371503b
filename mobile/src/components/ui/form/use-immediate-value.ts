import { useState } from 'react';

/**
 * Follows `value`, and also takes each change in the same render. Inside a sheet, Paper's portal delivers props one
 * commit late; a native input would be reset to the old value in between, which moves the cursor or spins the wheel back.
 */
export function useImmediateValue<Value extends string>(
  value: Value,
  onChange: (value: Value) => void,
): [Value, (value: Value) => void] {
  const [state, setState] = useState({ propValue: value, displayedValue: value });
  if (state.propValue !== value) setState({ propValue: value, displayedValue: value });

  function handleChange(changedValue: Value): void {
    setState({ propValue: value, displayedValue: changedValue });
    onChange(changedValue);
  }

  return [state.displayedValue, handleChange];
}
