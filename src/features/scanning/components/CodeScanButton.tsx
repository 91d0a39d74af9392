import { plainBarcode } from '@route-sales/core';
import { type ReactElement, useState } from 'react';

import { signalScan } from '@/services/camera';

import { ScanControl } from './ScanControl';

/** Reads one code, from the camera or a hardware scanner, without looking it up. Fits an `EntryField`'s `trailing`. */
export function CodeScanButton({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const [open, setOpen] = useState(false);
  function accept(code: string): void {
    setOpen(false);
    signalScan('accepted');
    onCode(plainBarcode(code));
  }
  return <ScanControl variant="plain" open={open} onOpenChange={setOpen} onCode={accept} />;
}
