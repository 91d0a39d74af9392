import { type ReactElement, useState } from 'react';

import { DoubleTapShield, Page, Row } from '@/components/layout';
import { ActionButton, Loaded, PickField } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { pdf } from '@/services/pdf/pdf';
import { printers } from '@/services/printer/printers';

import { AddressSheet } from '../components/AddressSheet';
import { HandoverSummary } from '../components/HandoverSummary';
import { PrintStatus } from '../components/PrintStatus';
import type { Handover } from '../data/handover';
import { useHandover, useHandoverActions } from '../hooks/useHandover';
import { usePairedPrinters, usePreparedLogo } from '../hooks/usePrinters';

export function HandoverScreen({ route: { params } }: ScreenProps<'Handover'>): ReactElement {
  return (
    <Loaded from={useHandover(params)}>{(handover) => <HandoverPage id={params.id} handover={handover} />}</Loaded>
  );
}

function HandoverPage({ id, handover }: { id: string; handover: Handover }): ReactElement {
  const navigation = useRootNavigation();
  const { print, email, openPdf, addressPrompt } = useHandoverActions(id, handover);
  const { data: paired } = usePairedPrinters();
  const [chosenId, setChosenId] = useState<string>();
  const printer = paired?.find((candidate) => candidate.id === chosenId) ?? paired?.[0];
  usePreparedLogo(handover.printout.logo, printer !== undefined);
  const emailButton = (
    <ActionButton label="E-mail PDF" icon="mail-outline" variant="secondary" onPress={email.run} busy={email.busy} />
  );
  return (
    <Page
      footer={
        <>
          <PrintStatus job={print}>{emailButton}</PrintStatus>
          <DoubleTapShield>
            <Row>
              <ActionButton label="Done" variant="secondary" grow onPress={() => navigation.popTo('Tabs')} />
              <ActionButton
                label="Print"
                icon="print-outline"
                grow
                onPress={() => print.run(printer, handover.printout)}
                busy={print.busy}
                disabled={!paired}
              />
            </Row>
          </DoubleTapShield>
        </>
      }
    >
      <HandoverSummary handover={handover} />
      {printer && (
        <PickField
          label="Printer"
          options={(paired ?? []).map((option) => ({ value: option.id, label: option.name }))}
          value={printer.id}
          onChange={setChosenId}
        />
      )}
      {!print.problem && emailButton}
      <ActionButton
        label={pdf.openLabel}
        icon="document-outline"
        variant="secondary"
        onPress={openPdf.run}
        busy={openPdf.busy}
      />
      {!printers.unsupported && (
        <ActionButton
          label={printer ? 'Manage printers' : 'Pair a printer'}
          variant="plain"
          onPress={() => navigation.navigate('Printers')}
        />
      )}
      {addressPrompt && <AddressSheet onFile={handover.email} {...addressPrompt} />}
    </Page>
  );
}
