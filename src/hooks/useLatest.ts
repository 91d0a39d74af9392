import { type RefObject, useLayoutEffect, useRef } from 'react';

/** The value from the latest render, for a listener or a queued job that outlives the render that made it. */
export function useLatest<T>(value: T): RefObject<T> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
