import { useRef, useState } from 'react';

/** Wraps `action` so that a double tap runs it once. Also returns whether it is running. */
export function useSingleFlight<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning] as const;
}
