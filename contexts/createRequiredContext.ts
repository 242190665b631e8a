import { createContext, useContext } from 'react';

/** Returns a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(contextName: string) {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${contextName} has no provider`);
    return value;
  }

  return [context, useRequiredContext] as const;
}
