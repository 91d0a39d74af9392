export const PRINTER_LANGUAGE_LABELS = { zpl: 'ZPL', cpcl: 'CPCL', escp: 'ESC/POS' } as const;
/** By printable dots across, at 8 to the millimetre. */
export const PAPER_WIDTH_LABELS = { 384: '2 inch', 576: '3 inch', 832: '4 inch' } as const;

export type PrinterLanguage = keyof typeof PRINTER_LANGUAGE_LABELS;
export type PaperWidth = keyof typeof PAPER_WIDTH_LABELS;

export interface Printer {
  /** The Bluetooth address on Android, and the system's own id for the printer on iOS. */
  id: string;
  name: string;
  language: PrinterLanguage;
  widthDots: PaperWidth;
}
