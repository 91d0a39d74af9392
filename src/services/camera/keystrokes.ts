export interface KeyboardScannerProps {
  onScan: (code: string) => void;
}

/** A scanner types far faster than this, so keys before such a pause were pressed by hand and are dropped. */
export const STRAY_KEY_PAUSE_MS = 1_000;
