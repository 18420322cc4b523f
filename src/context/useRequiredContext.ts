import { useContext } from 'react';
import type { Context } from 'react';

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`component is rendered outside ${providerName}`);
  }
  return value;
}
