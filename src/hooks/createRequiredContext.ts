import { type Context, createContext, useContext } from 'react';

/** Returns a context and the hook that reads it. The hook throws outside the provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`The ${name} context has no provider`);
    return value;
  }
  return [context, useValue];
}
