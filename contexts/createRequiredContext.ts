import { createContext, use } from "react";

/** Returns a context with no default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);
  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${contextName} has no provider above this component`);
    return value;
  }
  return [Context, useRequiredContext] as const;
}
