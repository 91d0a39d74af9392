import type { PrintSetting, Printer } from '@route-sales/core';
import { useEffect, useRef, useState } from 'react';

import { type Action, useAction } from '@/hooks/useAction';
import { type BoundCommands, useCommands } from '@/hooks/useDataContext';
import { type Loadable, useStored } from '@/hooks/useStored';
import { type NearbyPrinter, PrinterUnreachable } from '@/services/printer/port';
import { printers } from '@/services/printer/printers';

import { letterhead } from '../data/handover';
import { forgetPrinter, listPrinters, savePrinter } from '../data/pairedPrinters';

const COMMANDS = { savePrinter, forgetPrinter };
/** What a new Zebra needs, in its most common width. */
const FIRST_GUESS = { language: 'zpl', widthDots: 576 } as const;

export interface Pairing {
  search: Action<[]>;
  pair: Action<[NearbyPrinter]>;
  /** Null until the first search. */
  nearby: NearbyPrinter[] | null;
  problem: string | null;
}

export function usePairedPrinters(): Loadable<Printer[]> {
  return useStored(listPrinters);
}

export function usePrinterCommands(): BoundCommands<typeof COMMANDS> {
  return useCommands(COMMANDS);
}

export function useLetterhead(): Loadable<PrintSetting> {
  return useStored(letterhead);
}

/** Gets the logo ready while the driver reads the screen. A phone with no printer is spared the work. */
export function usePreparedLogo(logo: string | null, hasPrinter: boolean): void {
  useEffect(() => {
    if (hasPrinter) printers.prepare(logo);
  }, [logo, hasPrinter]);
}

export function usePairing(onPaired: (printerId: string) => void): Pairing {
  const commands = usePrinterCommands();
  const [nearby, setNearby] = useState<NearbyPrinter[] | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const scan = useRef<AbortController>(null);
  useEffect(() => () => scan.current?.abort(), []);

  async function showingProblem(work: () => Promise<void>): Promise<void> {
    setProblem(null);
    try {
      await work();
    } catch (error) {
      if (!(error instanceof PrinterUnreachable)) throw error;
      setProblem(error.message);
    }
  }

  function add(found: NearbyPrinter): void {
    setNearby((known) => (known?.some(({ id }) => id === found.id) ? known : [...(known ?? []), found]));
  }

  const search = useAction('Could not search', () =>
    showingProblem(() => {
      setNearby([]);
      scan.current = new AbortController();
      return printers.scan(add, scan.current.signal);
    }),
  );
  const pair = useAction('Could not pair', (found: NearbyPrinter) =>
    showingProblem(async () => {
      scan.current?.abort();
      await printers.probe(found.id);
      await commands.savePrinter({ ...found, ...FIRST_GUESS });
      setNearby(null);
      onPaired(found.id);
    }),
  );
  return { search, pair, nearby, problem };
}
