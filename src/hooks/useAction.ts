import { useRef, useState } from 'react';

import { describeError } from '@/services/errors/describeError';
import { tell } from '@/store/feedback';

import { useSteady } from './useLatest';

export interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  busy: boolean;
}

/** Shows a failure in a dialog whose title says what did not happen. */
export function reportFailure(title: string): (error: unknown) => void {
  return (error) => void tell(title, describeError(error));
}

/** Wraps what a button does: a second tap while it runs is ignored, and a failure is shown. */
export function useAction<Args extends unknown[]>(
  failureTitle: string,
  work: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  function setRunning(value: boolean): void {
    running.current = value;
    setBusy(value);
  }
  const run = useSteady((...args: Args) => {
    if (running.current) return;
    setRunning(true);
    void work(...args)
      .catch(reportFailure(failureTitle))
      .finally(() => setRunning(false));
  });
  return { busy, run };
}
