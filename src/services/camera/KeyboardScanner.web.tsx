import { useEffect } from 'react';

import { useLatest } from '@/hooks/useLatest';

import { type KeyboardScannerProps, STRAY_KEY_PAUSE_MS } from './keystrokes';

const SHORTEST_CODE = 2;

/** Reads a scanner that acts as a keyboard from the page's key events. Keys meant for a field are left alone. */
export function KeyboardScanner({ onScan }: KeyboardScannerProps): null {
  const latestOnScan = useLatest(onScan);
  useEffect(() => {
    let [typed, lastKeyAt] = ['', 0];
    function onKey(event: KeyboardEvent): void {
      const inField = event.target instanceof Element && event.target.matches('input:not([type=checkbox]), textarea');
      if (inField || event.timeStamp - lastKeyAt > STRAY_KEY_PAUSE_MS) typed = '';
      if (inField || event.ctrlKey || event.metaKey) return;
      lastKeyAt = event.timeStamp;
      if (event.key === 'Enter' || event.key === 'Tab') {
        const code = typed;
        typed = '';
        if (code.length < SHORTEST_CODE) return;
        latestOnScan.current(code);
      } else if (event.key.length === 1 && (typed !== '' || event.key !== ' ')) {
        typed += event.key;
      } else {
        return;
      }
      // Otherwise the scan's Enter, or a space in it, would press whichever button has the focus.
      event.preventDefault();
      event.stopPropagation();
    }
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [latestOnScan]);
  return null;
}
