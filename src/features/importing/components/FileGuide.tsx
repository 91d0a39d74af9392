import type { ImportKind } from '@route-sales/core';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout';
import { ActionButton, Panel, Typography } from '@/components/ui';

import { useSaveTemplate } from '../hooks/useSaveCsv';

const GUIDES: Record<ImportKind, Record<string, string>> = {
  customers: {
    Columns:
      'Name is required. Optional: address, email, phone, route, terms, credit limit, code, price level, taxable, stop order, opening balance, lat and lng. To bring in what customers owe, head that column “Opening balance”.',
    Matching:
      'A row updates the customer with the same code, or else the same name. Any other row adds one. A new route name adds the route.',
  },
  items: {
    Columns: 'A new item needs a name and a price. Optional: code, barcode, category and taxable.',
    Matching: 'A row updates the item with the same code, or the same name if it has no code. Any other row adds one.',
  },
  prices: {
    Columns: 'Customer (name or code), item code and price.',
    Matching: 'Each row sets one customer’s own price for one item. Import the customers and items first.',
  },
};

export function FileGuide({ kind }: { kind: ImportKind }): ReactElement {
  const saveTemplate = useSaveTemplate(kind);
  return (
    <Panel>
      <Typography>
        Save your spreadsheet as CSV UTF-8, with a header row and up to 10,000 rows. Only the columns in the file are
        changed.
      </Typography>
      {Object.entries(GUIDES[kind]).map(([title, text]) => (
        <Section key={title} title={title}>
          <Typography variant="caption">{text}</Typography>
        </Section>
      ))}
      <ActionButton label="Save a template" variant="tinted" icon="download-outline" onPress={saveTemplate.run} />
    </Panel>
  );
}
