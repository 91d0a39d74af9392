import { useEffect, useState } from 'react';

/** Most work ends sooner, and a spinner would only flash and hold it up. */
const PATIENCE_MS = 300;

/** True once a wait has lasted long enough to be worth showing. */
export function useIsSlow(waiting: boolean): boolean {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [waiting]);
  return waiting && slow;
}
