import {
  PAPER_WIDTH_LABELS,
  PRINTER_LANGUAGE_LABELS,
  type PaperWidth,
  type Printer,
  type PrinterLanguage,
  testPrintout,
} from '@route-sales/core';
import type { ReactElement } from 'react';

import { Row, Section } from '@/components/layout';
import { ActionButton, ChoiceChip, Loaded, Sheet, Typography } from '@/components/ui';
import { reportFailure, useAction } from '@/hooks/useAction';
import { askToConfirm } from '@/store/feedback';

import { useLetterhead, usePrinterCommands } from '../hooks/usePrinters';
import { usePrintJob } from '../hooks/usePrintJob';
import { PrintStatus } from './PrintStatus';

const LANGUAGES = Object.keys(PRINTER_LANGUAGE_LABELS) as PrinterLanguage[];
const WIDTHS = Object.keys(PAPER_WIDTH_LABELS).map(Number) as PaperWidth[];

/** Every choice is saved as it is made. */
export function PrinterSheet({ printer, onClose }: { printer: Printer; onClose: () => void }): ReactElement {
  const { savePrinter, forgetPrinter } = usePrinterCommands();
  const letterhead = useLetterhead();
  const job = usePrintJob();
  const change = (changes: Partial<Printer>): void =>
    void savePrinter({ ...printer, ...changes }).catch(reportFailure('Could not save the printer'));
  const forget = useAction('Could not forget the printer', async () => {
    const question = { title: `Forget ${printer.name}?`, message: 'You can pair it again later.' };
    if (await askToConfirm({ ...question, confirmLabel: 'Forget', destructive: true })) await forgetPrinter(printer.id);
  });
  return (
    <Sheet
      title={printer.name}
      onClose={onClose}
      footer={
        <Loaded from={letterhead}>
          {(setting) => (
            <ActionButton
              label="Print test page"
              icon="print-outline"
              onPress={() => job.run(printer, testPrintout(printer, setting))}
              busy={job.busy}
            />
          )}
        </Loaded>
      }
    >
      <PrintStatus job={job} />
      <Section title="Language">
        <Row wrap>
          {LANGUAGES.map((language) => (
            <ChoiceChip
              key={language}
              label={PRINTER_LANGUAGE_LABELS[language]}
              selected={language === printer.language}
              onPress={() => change({ language })}
            />
          ))}
        </Row>
        <Typography variant="caption">
          Zebra and Honeywell use ZPL or CPCL. If the test page is blank or shows codes, try another.
        </Typography>
      </Section>
      <Section title="Paper width">
        <Row wrap>
          {WIDTHS.map((widthDots) => (
            <ChoiceChip
              key={widthDots}
              label={PAPER_WIDTH_LABELS[widthDots]}
              selected={widthDots === printer.widthDots}
              onPress={() => change({ widthDots })}
            />
          ))}
        </Row>
      </Section>
      <ActionButton label="Forget this printer" variant="danger" onPress={forget.run} busy={forget.busy} />
    </Sheet>
  );
}
