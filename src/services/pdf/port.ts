export interface PdfPage {
  /** Names the file. */
  title: string;
  html: string;
}

export interface PdfPort {
  /** What the button that calls `open` says. */
  openLabel: string;
  /** Hands the PDF to the user: in the share sheet on a phone, and in the print dialog in a browser. */
  open(page: PdfPage): Promise<void>;
}
