import { useEffect, useState } from 'react';

/** Returns `value` once it has not changed for `delayMs`, and until then the one before, starting with undefined. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value | undefined {
  const [debouncedValue, setDebouncedValue] = useState<Value>();
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
