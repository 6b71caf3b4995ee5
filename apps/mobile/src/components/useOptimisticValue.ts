import { useLayoutEffect, useState } from "react";

/**
 * Holds a changed value for one commit. Inside an overlay the owner's new `value` arrives one
 * commit late, and a controlled native input would revert in between, moving the caret.
 */
export function useOptimisticValue<Value>(
  value: Value | undefined,
  onChange?: (value: Value) => void,
) {
  const [pendingValue, setPendingValue] = useState<Value>();

  useLayoutEffect(() => {
    if (pendingValue !== undefined) setPendingValue(undefined);
  }, [pendingValue]);

  function changeValue(nextValue: Value) {
    if (value !== undefined) setPendingValue(nextValue);
    onChange?.(nextValue);
  }

  return [pendingValue ?? value, changeValue] as const;
}
