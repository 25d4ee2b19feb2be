import { startTransition, useOptimistic } from 'react';

/**
 * Returns a control's displayed value and change handler. The displayed value changes at once, and
 * `onChange` runs in a transition, so the rendering that it causes does not delay the control.
 */
export function useOptimisticInput<Value>(
  value: Value,
  onChange: (value: Value) => void,
): [Value, (value: Value) => void] {
  const [displayedValue, setDisplayedValue] = useOptimistic(value);

  function changeValue(nextValue: Value): void {
    startTransition(() => {
      setDisplayedValue(nextValue);
      onChange(nextValue);
    });
  }

  return [displayedValue, changeValue];
}
