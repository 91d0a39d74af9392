import { MailComposerStatus, composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { pdf } from '../pdf/pdf';
import { writePdfFile } from '../pdf/pdfFile';
import type { MailPort } from './port';

export const mail: MailPort = {
  async compose({ to, subject, body, attachment }) {
    if (!(await isAvailableAsync())) {
      await pdf.open(attachment);
      return true;
    }
    const attachments = [await writePdfFile(attachment)];
    const { status } = await composeAsync({ recipients: to, subject, body, attachments });
    return status !== MailComposerStatus.CANCELLED;
  },
};
