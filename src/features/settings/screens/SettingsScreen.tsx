import type { ReactElement } from 'react';

import { Page, Section } from '@/components/layout';
import { Emblem, EntryRow, type GlyphName, Panel } from '@/components/ui';
import { SyncSettings } from '@/features/sync/components/SyncSettings';
import { useDevice } from '@/hooks/useDevice';
import { useRootNavigation } from '@/navigation/useRootNavigation';

function link(icon: GlyphName, title: string, subtitle: string, onPress: () => void): ReactElement {
  return <EntryRow variant="grouped" leading={<Emblem icon={icon} />} {...{ title, subtitle, onPress }} />;
}

export function SettingsScreen(): ReactElement {
  const { mode, premium, user } = useDevice();
  const { navigate } = useRootNavigation();
  return (
    <Page>
      <SyncSettings />
      {mode === 'sample' && (
        <Panel variant="rows">
          {link('trash-outline', 'Wipe sample data', 'Start with your own customers', () => navigate('SampleWipe'))}
        </Panel>
      )}
      <Section title="This device">
        <Panel variant="rows">
          {link('options-outline', 'Preferences', 'Prices, overrides and signatures', () => navigate('Preferences'))}
          {link('print-outline', 'Printers', 'Pair a Bluetooth printer', () => navigate('Printers'))}
          {premium && link('card-outline', 'Card reader', 'Take card payments', () => navigate('CardReader'))}
        </Panel>
      </Section>
      <Section title="Data tables">
        <Panel variant="rows">
          {link('storefront-outline', 'Customers', 'Addresses, terms and limits', () =>
            navigate('Tabs', { screen: 'Customers' }),
          )}
          {link('cube-outline', 'Items', 'Codes, barcodes and base prices', () =>
            navigate('Tabs', { screen: 'Items' }),
          )}
          {link('navigate-outline', 'Routes', 'Stops and their order', () => navigate('Routes'))}
          {link('layers-outline', 'Price levels', 'Markups and discounts', () => navigate('PriceLevels'))}
          {link('pricetag-outline', 'Customer prices', 'Prices agreed with one customer', () =>
            navigate('PriceCustomers'),
          )}
          {link('business-outline', 'Company', 'Details and tax rate', () => navigate('Company'))}
          {link('image-outline', 'Invoice logo', 'On paper and PDFs', () => navigate('Logo'))}
        </Panel>
      </Section>
      <Section title="Data in and out">
        <Panel variant="rows">
          {link('download-outline', 'Import CSV', 'Customers, items and prices', () => navigate('Import'))}
          {link('share-outline', 'Export CSV', 'Tables, documents and payments', () => navigate('Export'))}
          {mode === 'standalone' &&
            link('archive-outline', 'Backup', 'Save or restore everything', () => navigate('Backup'))}
          {mode === 'synced' &&
            user?.role === 'admin' &&
            link('calculator-outline', 'Accounting', 'The QuickBooks Desktop link', () => navigate('Accounting'))}
        </Panel>
      </Section>
    </Page>
  );
}
