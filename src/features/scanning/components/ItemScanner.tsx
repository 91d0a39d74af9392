import { countOf } from '@route-sales/core';
import { type ReactElement, memo, useState } from 'react';

import { ActionButton, Notice } from '@/components/ui';

import type { ScannedItem } from '../data/findItems';
import { useItemScans } from '../hooks/useItemScans';
import { ScanControl } from './ScanControl';

interface ItemScannerProps {
  /** Called once for each scan, in order. If it returns a promise, the next scan waits for it. */
  onItem: (item: ScannedItem) => unknown;
  /** Keeps the camera open after a scan. */
  continuous?: boolean;
  /** Delivers an inactive item too, in place of saying that it cannot be sold. */
  allowInactive?: boolean;
}

const AIMING_HINT = 'Point at a barcode. To add one more, move away and point at it again.';

function ScanTally({ scanned }: { scanned: readonly ScannedItem[] }): ReactElement | null {
  const last = scanned.at(-1);
  if (!last) return null;
  const times = scanned.filter((item) => item.id === last.id).length;
  return <Notice tone="success" title={`${last.name} × ${times}`} message={countOf(scanned.length, 'scan')} />;
}

/** A square scan button. While its screen is in view it also listens to a hardware scanner, so use one per screen. */
export const ItemScanner = memo(function ItemScanner({
  onItem,
  continuous = false,
  allowInactive = false,
}: ItemScannerProps): ReactElement {
  // Null while the camera is closed.
  const [scanned, setScanned] = useState<ScannedItem[] | null>(null);
  const close = (): void => setScanned(null);
  const onCode = useItemScans({
    allowInactive,
    onLeave: close,
    async onItem(item) {
      if (!continuous) close();
      await onItem(item);
      setScanned((before) => before && [...before, item]);
    },
  });
  return (
    <ScanControl
      variant="tinted"
      open={scanned !== null}
      onOpenChange={(open) => setScanned(open ? [] : null)}
      onCode={onCode}
      hint={continuous && !scanned?.length ? AIMING_HINT : undefined}
      status={continuous && <ScanTally scanned={scanned ?? []} />}
      footer={continuous ? <ActionButton label="Done" onPress={close} /> : undefined}
    />
  );
});
