import { PAPER_WIDTH_LABELS, PRINTER_LANGUAGE_LABELS, type Printer } from '@route-sales/core';
import { type ReactElement, useState } from 'react';

import { Page, Section } from '@/components/layout';
import { ActionButton, BlankState, Emblem, EntryRow, Loaded, Notice, Typography } from '@/components/ui';
import { printers } from '@/services/printer/printers';

import { PrinterSheet } from '../components/PrinterSheet';
import { type Pairing, usePairedPrinters, usePairing } from '../hooks/usePrinters';

export function PrintersScreen(): ReactElement {
  const paired = usePairedPrinters();
  if (printers.unsupported) {
    const message = `${printers.unsupported} Here, a document opens in the browser's print dialog.`;
    return (
      <Page>
        <BlankState icon="print-outline" title="No Bluetooth here" message={message} />
      </Page>
    );
  }
  return <Loaded from={paired}>{(list) => <PrinterList paired={list} />}</Loaded>;
}

function searchStatus({ search, pair, problem }: Pairing, foundCount: number): string | null {
  if (pair.busy) return 'Connecting…';
  if (foundCount > 0) return 'Tap yours to pair it. A Zebra is named by its serial number.';
  if (search.busy) return 'Searching…';
  return problem
    ? null
    : 'Nothing new was found. Turn the printer on, check that it has Bluetooth LE, and search again.';
}

function PrinterList({ paired }: { paired: Printer[] }): ReactElement {
  const [openId, setOpenId] = useState<string | null>(null);
  const pairing = usePairing(setOpenId);
  const { search, pair, nearby, problem } = pairing;
  const unpaired = nearby?.filter(({ id }) => !paired.some((printer) => printer.id === id));
  const open = paired.find(({ id }) => id === openId);
  return (
    <Page
      footer={
        <ActionButton
          label="Search for printers"
          icon="bluetooth"
          onPress={search.run}
          busy={search.busy || pair.busy}
        />
      }
    >
      {problem && <Notice tone="danger" title="Printer not reachable" message={problem} />}
      {paired.length === 0 && !nearby && (
        <BlankState icon="print-outline" title="No printers yet" message="Turn your printer on, then search for it." />
      )}
      {paired.length > 0 && (
        <Section title="Paired">
          {paired.map(({ id, name, language, widthDots }) => (
            <EntryRow
              key={id}
              title={name}
              subtitle={`${PRINTER_LANGUAGE_LABELS[language]} · ${PAPER_WIDTH_LABELS[widthDots]}`}
              leading={<Emblem icon="print-outline" />}
              onPress={() => setOpenId(id)}
            />
          ))}
        </Section>
      )}
      {unpaired && (
        <Section title="Nearby">
          <Typography variant="caption">{searchStatus(pairing, unpaired.length)}</Typography>
          {unpaired.map((found) => (
            <EntryRow
              key={found.id}
              title={found.name}
              leading={<Emblem icon="bluetooth" tone="info" />}
              onPress={() => pair.run(found)}
            />
          ))}
        </Section>
      )}
      {open && <PrinterSheet printer={open} onClose={() => setOpenId(null)} />}
    </Page>
  );
}
