import { type RefObject, useCallback, useLayoutEffect, useRef } from 'react';

/** The value from the latest render, for a listener or a queued job that outlives the render that made it. */
export function useLatest<T>(value: T): RefObject<T> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}

/** One function for good, which calls the latest handler, so that a memoized child is not drawn again for it. */
export function useSteady<Args extends unknown[], Result>(
  handler: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useLatest(handler);
  return useCallback((...args) => latest.current(...args), [latest]);
}
