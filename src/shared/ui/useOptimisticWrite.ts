import { startTransition, useOptimistic } from 'react';

import { useWriteGuard } from './useWriteGuard';

/**
 * Returns the value to show and the function that changes it. A change shows while `write` is still
 * storing it, so the next tap builds on it. A failed write is reported and reverts to `storedValue`.
 */
export function useOptimisticWrite<Value>(
  storedValue: Value,
  write: (value: Value) => Promise<unknown>,
) {
  const guardWrite = useWriteGuard();
  const [value, setOptimisticValue] = useOptimistic(storedValue);

  function writeValue(changedValue: Value) {
    startTransition(async () => {
      setOptimisticValue(changedValue);
      await guardWrite(write(changedValue));
    });
  }

  return [value, writeValue] as const;
}
