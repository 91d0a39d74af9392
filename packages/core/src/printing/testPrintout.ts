import { PAPER_WIDTH_LABELS, PRINTER_LANGUAGE_LABELS, type Printer } from './printers';
import { type PrintSetting, type Printout, applicable, blankPrintout, fact } from './printout';

export function testPrintout({ name, language, widthDots }: Printer, setting: PrintSetting): Printout {
  return {
    ...blankPrintout(setting, 'Test page'),
    facts: applicable(
      fact('Printer', name),
      fact('Language', PRINTER_LANGUAGE_LABELS[language]),
      fact('Paper', PAPER_WIDTH_LABELS[widthDots]),
    ),
    note: 'If the words on the right are cut off, choose a narrower paper.',
  };
}
