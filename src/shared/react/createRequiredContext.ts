import { createContext, use } from 'react';

/** Returns a context without a default value, and the hook that reads it. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${contextName} context has no provider`);
    return value;
  }
  return [Context, useRequiredContext] as const;
}
