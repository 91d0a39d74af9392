import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useRef, useState } from 'react';

import { type Query, readingOf } from '@/services/database/readAhead';

import { useDataContext } from './useDataContext';

export interface Loadable<T> {
  /** Undefined until the first result. While new arguments load, the last result stays. */
  data: T | undefined;
  error: unknown;
  reload: () => void;
}

/**
 * Runs a query, and runs it again whenever a commit changes a table that it read. A screen that is out of view
 * catches up when it comes back. `query` must be a module-level function and `args` plain JSON.
 */
export function useStored<Args extends unknown[], T>(query: Query<Args, T>, ...args: Args): Loadable<T> {
  const { database } = useDataContext();
  const screen = use(NavigationContext);
  const argsKey = JSON.stringify(args);
  const [result, setResult] = useState<Omit<Loadable<T>, 'reload'>>(() => ({
    data: readingOf(database, query, ...args)?.data,
    error: null,
  }));
  const runAgain = useRef<() => unknown>(null);

  useEffect(() => {
    const tablesRead = new Set<string>();
    let [mounted, stale, queued] = [true, false, false];

    async function refresh(): Promise<void> {
      // Fast typing asks for many searches, and only the last is worth running.
      if (queued) return;
      [stale, queued] = [false, true];
      try {
        const data = await database.read(
          async (db) => {
            queued = false;
            if (!mounted) return undefined;
            const ahead = readingOf(database, query, ...args);
            for (const table of ahead?.tables.keys() ?? []) tablesRead.add(table);
            return ahead ? ahead.data : query(db, ...args);
          },
          (table) => tablesRead.add(table),
        );
        if (mounted) setResult((last) => (last.data === data && !last.error ? last : { data, error: null }));
      } catch (error) {
        if (mounted) setResult({ data: undefined, error });
      }
    }

    function catchUp(): void {
      if (mounted && stale && screen?.isFocused() !== false) void refresh();
    }

    const stopWatching = database.subscribe((changed) => {
      if (queued || ![...changed].some((table) => tablesRead.has(table))) return;
      stale = true;
      // A command often leads to another screen, whose queries should not wait behind this one.
      void database.idle().then(catchUp);
    });
    const stopWaiting = screen?.addListener('focus', catchUp);
    runAgain.current = refresh;
    void refresh();
    return () => {
      mounted = false;
      stopWatching();
      stopWaiting?.();
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- argsKey stands for args
  }, [database, screen, query, argsKey]);

  const reload = useCallback(() => void runAgain.current?.(), []);
  return { ...result, reload };
}
