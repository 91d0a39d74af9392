import type { PdfPage } from '../pdf/port';

export interface MailDraft {
  to: string[];
  subject: string;
  body: string;
  attachment: PdfPage;
}

export interface MailPort {
  /** Resolves to false when the user is known to have cancelled. Android and browsers never say. */
  compose(draft: MailDraft): Promise<boolean>;
}
