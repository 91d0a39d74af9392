import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ActionButton, type ButtonVariant, Sheet } from '@/components/ui';
import { KeyboardScanner } from '@/services/camera';
import { useFeedback } from '@/store/feedback';

import { ManualCodeField } from './ManualCodeField';
import { Viewfinder } from './Viewfinder';

interface ScanControlProps {
  variant: ButtonVariant;
  open: boolean;
  onOpenChange: (open: boolean) => void;
  onCode: (code: string) => void;
  /** Shown under the picture. */
  status?: ReactNode;
  footer?: ReactNode;
}

/** Every way that a code comes in: the scan button with its camera sheet, typing, and a hardware scanner. */
export function ScanControl({ variant, open, onOpenChange, onCode, status, footer }: ScanControlProps): ReactElement {
  const inView = useIsFocused();
  // A sheet is a window of its own, and keystrokes reach only the window on top.
  const hardware = inView && <KeyboardScanner onScan={onCode} />;
  function onCameraScan(code: string): void {
    // Behind a question, the camera sees whatever it happens to point at.
    if (useFeedback.getState().questions.length === 0) onCode(code);
  }
  return (
    <>
      <ActionButton
        label="Scan barcode"
        icon="barcode-outline"
        iconOnly
        variant={variant}
        onPress={() => onOpenChange(true)}
      />
      {open && inView ? (
        <Sheet title="Scan barcode" onClose={() => onOpenChange(false)} footer={footer}>
          <Viewfinder onScan={onCameraScan} />
          {status}
          <ManualCodeField onCode={onCode} />
          {hardware}
        </Sheet>
      ) : (
        hardware
      )}
    </>
  );
}
