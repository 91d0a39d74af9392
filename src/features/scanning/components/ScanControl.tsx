import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ActionButton, type ActionLook, Sheet } from '@/components/ui';
import { KeyboardScanner } from '@/services/camera';
import { useFeedback } from '@/store/feedback';

import { ManualCodeField } from './ManualCodeField';
import { Viewfinder } from './Viewfinder';

interface ScanControlProps {
  variant: ActionLook;
  open: boolean;
  onOpenChange: (open: boolean) => void;
  onCode: (code: string) => void;
  /** Shown only while there is a picture. */
  hint?: string;
  /** Shown under the picture. */
  status?: ReactNode;
  footer?: ReactNode;
}

/** Every way that a code comes in: the scan button with its camera sheet, typing, and a hardware scanner. */
export function ScanControl(props: ScanControlProps): ReactElement {
  const { variant, open, onOpenChange, onCode, hint, status, footer } = props;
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
          <Viewfinder onScan={onCameraScan} hint={hint} />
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
