import { emailAddressesIn, emailListEntry, letterPage } from '@route-sales/core';
import { useState } from 'react';

import { type Action, useAction } from '@/hooks/useAction';
import { useCommands } from '@/hooks/useDataContext';
import { type Loadable, useStored } from '@/hooks/useStored';
import { mail } from '@/services/mail/mail';
import { pdf } from '@/services/pdf/pdf';
import type { PdfPage } from '@/services/pdf/port';

import { rememberEmail } from '../data/customerEmail';
import { type Handover, type HandoverSubject, getHandover, markHandedOver } from '../data/handover';
import { type PrintJob, usePrintJob } from './usePrintJob';

const COMMANDS = { markHandedOver, rememberEmail };

export interface HandoverActions {
  print: PrintJob;
  openPdf: Action<[]>;
  /** Opens the composer, or asks for the address first when the one on file is missing or malformed. */
  email: Action<[]>;
  addressPrompt: { send: (address: string) => Promise<void>; close: () => void } | null;
}

export function useHandover(subject: HandoverSubject): Loadable<Handover> {
  return useStored(getHandover, subject);
}

export function useHandoverActions(id: string, { printout, customerId, email }: Handover): HandoverActions {
  const commands = useCommands(COMMANDS);
  const [askingAddress, setAskingAddress] = useState(false);
  const page = (): PdfPage => ({ title: printout.title, html: letterPage(printout) });

  async function compose(addresses: string): Promise<void> {
    const to = emailAddressesIn(addresses);
    const { title, companyName } = printout;
    const draft = { to, subject: `${title} from ${companyName}`, body: `${title} is attached.\n\n${companyName}` };
    if (await mail.compose({ ...draft, attachment: page() })) await commands.markHandedOver(id);
  }

  async function sendToCorrected(address: string): Promise<void> {
    if (customerId) await commands.rememberEmail(customerId, address);
    // The prompt closes last: iOS cannot present the composer over a sheet that is going away.
    await compose(address);
    setAskingAddress(false);
  }

  return {
    print: usePrintJob(() => commands.markHandedOver(id)),
    openPdf: useAction('Could not make the PDF', async () => {
      await pdf.open(page());
      await commands.markHandedOver(id);
    }),
    email: useAction('Could not e-mail the PDF', async () => {
      const address = emailListEntry.safeParse(email ?? '');
      if (address.success) await compose(address.data);
      else setAskingAddress(true);
    }),
    addressPrompt: askingAddress ? { send: sendToCorrected, close: () => setAskingAddress(false) } : null,
  };
}
