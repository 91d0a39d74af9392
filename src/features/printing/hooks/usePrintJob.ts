import { useNavigation } from '@react-navigation/native';
import type { Printer, Printout } from '@route-sales/core';
import { useEffect, useState } from 'react';

import { type Action, useAction } from '@/hooks/useAction';
import { PrinterUnreachable } from '@/services/printer/port';
import { printers } from '@/services/printer/printers';
import { showToast, tell } from '@/store/feedback';

export interface PrintJob extends Action<[printer: Printer | undefined, printout: Printout]> {
  percentSent: number;
  /** Why the last try did not reach the printer. */
  problem: string | null;
}

export function usePrintJob(onSent?: () => Promise<void>): PrintJob {
  const screen = useNavigation();
  const [percentSent, setPercentSent] = useState(0);
  const [problem, setProblem] = useState<string | null>(null);
  // The driver leaves to put the problem right, such as by pairing a printer.
  useEffect(() => screen.addListener('blur', () => setProblem(null)), [screen]);
  const action = useAction('Could not print', async (printer: Printer | undefined, printout: Printout) => {
    setPercentSent(0);
    if (!printer) return setProblem(printers.unsupported ?? 'No printer is paired with this device.');
    setProblem(null);
    try {
      await printers.print(printer, printout, (sent, total) => setPercentSent(Math.floor((sent / total) * 100)));
    } catch (error) {
      if (!(error instanceof PrinterUnreachable)) throw error;
      // A job goes on after Done, and its failure must still be seen.
      if (!screen.isFocused()) void tell('Printer not reachable', `${printout.title} did not print. ${error.message}`);
      return setProblem(error.message);
    }
    await onSent?.();
    showToast(`Sent to ${printer.name}`);
  });
  return { ...action, percentSent, problem };
}
