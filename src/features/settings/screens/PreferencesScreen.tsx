import { DOCUMENT_TYPE_LABELS } from '@route-sales/core';
import type { ReactElement } from 'react';

import { Page, Row, Section } from '@/components/layout';
import { ChoiceChip, Loaded, Panel, SwitchRow, Typography } from '@/components/ui';

import { usePreferences, useSetPreferences } from '../hooks/usePreferences';

const SWITCHES = [
  { name: 'showPrices', label: 'Show prices', hint: 'In the editor and the item list.' },
  { name: 'allowPriceOverride', label: 'Allow price override', hint: "Type a line's price yourself." },
  { name: 'requireSignature', label: 'Require signature', hint: 'The customer signs before you finalize.' },
  { name: 'hideCard', label: 'Hide card option', hint: 'Never offer card as a way to pay.' },
] as const;

export function PreferencesScreen(): ReactElement {
  const set = useSetPreferences();
  return (
    <Loaded from={usePreferences()}>
      {(preferences) => (
        <Page>
          <Panel>
            {SWITCHES.map(({ name, label, hint }) => {
              const locked = preferences.locked.includes(name);
              return (
                <SwitchRow
                  key={name}
                  label={label}
                  hint={locked ? 'Locked by your office.' : hint}
                  value={preferences[name]}
                  readOnly={locked}
                  onChange={(value) => set({ [name]: value })}
                />
              );
            })}
          </Panel>
          <Section title="Default document type">
            <Row wrap>
              {(['invoice', 'order'] as const).map((type) => (
                <ChoiceChip
                  key={type}
                  label={DOCUMENT_TYPE_LABELS[type]}
                  selected={preferences.defaultDocType === type}
                  onPress={() => set({ defaultDocType: type })}
                />
              ))}
            </Row>
            <Typography variant="caption">The main button on each customer starts this.</Typography>
          </Section>
        </Page>
      )}
    </Loaded>
  );
}
