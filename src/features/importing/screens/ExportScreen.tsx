import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Page, Section } from '@/components/layout';
import { EntryRow, Glyph, Panel } from '@/components/ui';
import { palette } from '@/config/tokens';

import type { ExportKind } from '../data/exportFile';
import { useExport } from '../hooks/useSaveCsv';

function ExportRow({ kind, ...text }: { kind: ExportKind; title: string; subtitle: string }): ReactElement {
  const { run, busy } = useExport(kind);
  const trailing = busy ? (
    <ActivityIndicator aria-label="Exporting" color={palette.accent} />
  ) : (
    <Glyph name="download-outline" />
  );
  return <EntryRow variant="grouped" {...text} trailing={trailing} onPress={() => run()} />;
}

export function ExportScreen(): ReactElement {
  return (
    <Page>
      <Section title="To edit and import again">
        <Panel variant="rows">
          <ExportRow kind="customers" title="Customers" subtitle="With routes, terms and balances" />
          <ExportRow kind="items" title="Items" subtitle="With barcodes and list prices" />
          <ExportRow kind="prices" title="Customer prices" subtitle="Each customer’s own prices" />
        </Panel>
      </Section>
      <Section title="For the books">
        <Panel variant="rows">
          <ExportRow kind="documents" title="Documents" subtitle="A row for each order, invoice and return" />
          <ExportRow kind="lines" title="Document lines" subtitle="A row for each item sold or returned" />
          <ExportRow kind="payments" title="Payments" subtitle="Cash, checks, cards and charges" />
        </Panel>
      </Section>
    </Page>
  );
}
