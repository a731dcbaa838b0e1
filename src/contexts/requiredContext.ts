import {createContext, useContext, type Context} from 'react';

export function createRequiredContext<Value>(
  displayName: string,
): Context<Value | null> {
  const context = createContext<Value | null>(null);
  context.displayName = displayName;
  return context;
}

/** Throws when no provider of `context` is mounted above the caller. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${context.displayName} was read outside AppProviders`);
  }
  return value;
}
