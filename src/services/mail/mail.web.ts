import { askToConfirm } from '@/store/feedback';

import { pdf } from '../pdf/pdf';
import type { MailPort } from './port';

/** A browser cannot attach a file to a message, so the user saves the PDF and attaches it. */
export const mail: MailPort = {
  async compose({ to, subject, body, attachment }) {
    await pdf.open(attachment);
    const wantsDraft = await askToConfirm({
      title: 'Attach the PDF to an e-mail',
      message: `Choose "Save as PDF" in the print dialog, then attach the file to a message to ${to.join(', ')}.`,
      confirmLabel: 'Open e-mail',
      cancelLabel: 'Close',
    });
    if (wantsDraft) {
      const recipients = to.map((address) => address.split('@').map(encodeURIComponent).join('@')).join();
      window.open(`mailto:${recipients}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`);
    }
    return true;
  },
};
