import { createContext, use, useMemo } from 'react';

import type { DataContext } from '@/services/database/database';

export const DataScope = createContext<DataContext | null>(null);

export function useDataContext(): DataContext {
  const context = use(DataScope);
  if (!context) throw new Error('useDataContext needs RootProviders above it');
  return context;
}

type Command = (context: DataContext, ...args: never[]) => unknown;

export type BoundCommands<Commands> = {
  [Name in keyof Commands]: Commands[Name] extends (context: DataContext, ...args: infer Args) => infer Result
    ? (...args: Args) => Result
    : never;
};

/** Gives each command its first argument. Pass an object made once, at module level. */
export function useCommands<Commands extends Record<string, Command>>(commands: Commands): BoundCommands<Commands> {
  const context = useDataContext();
  return useMemo(() => {
    const bound = Object.entries(commands).map(([name, command]) => [name, command.bind(null, context)]);
    return Object.fromEntries(bound) as BoundCommands<Commands>;
  }, [commands, context]);
}
