import { IMPORT_KINDS, type ImportKind, countOf } from '@route-sales/core';
import { type ReactElement, useState } from 'react';

import { Page, Row } from '@/components/layout';
import { ActionButton, ChoiceChip, Notice, Panel, ProgressTrack, Typography } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

import { FileGuide } from '../components/FileGuide';
import { ImportResult } from '../components/ImportResult';
import { useImport } from '../hooks/useImport';

const KIND_LABELS: Record<ImportKind, string> = { customers: 'Customers', items: 'Items', prices: 'Prices' };

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const [kind, setKind] = useState(route.params?.kind ?? 'customers');
  const { state, chooseFile, startOver } = useImport(kind);

  if (state.stage === 'working') {
    const { saved = 0, total = 0 } = state.progress ?? {};
    return (
      <Page>
        <Panel>
          <Typography variant="heading">Importing {state.fileName}</Typography>
          <ProgressTrack label="Import progress" done={saved} total={total} />
          <Typography variant="caption">
            {state.progress ? `Saved ${saved.toLocaleString('en-US')} of ${countOf(total, 'record')}` : 'Reading rows…'}
          </Typography>
        </Panel>
      </Page>
    );
  }

  if (state.stage === 'finished') {
    const footer = (
      <Row>
        <ActionButton label="Import more" variant="secondary" grow onPress={startOver} />
        <ActionButton label="Done" grow onPress={navigation.goBack} />
      </Row>
    );
    return (
      <Page list footer={footer}>
        <ImportResult fileName={state.fileName} outcome={state.outcome} />
      </Page>
    );
  }

  function chooseKind(chosen: ImportKind): void {
    setKind(chosen);
    startOver();
  }

  return (
    <Page
      toolbar={
        <Row wrap>
          {IMPORT_KINDS.map((option) => (
            <ChoiceChip
              key={option}
              label={KIND_LABELS[option]}
              selected={option === kind}
              onPress={() => chooseKind(option)}
            />
          ))}
        </Row>
      }
      footer={<ActionButton label="Choose CSV file" icon="document-text-outline" onPress={chooseFile.run} />}
    >
      {state.stage === 'refused' && (
        <Notice tone="danger" title={`Nothing was imported from ${state.fileName}`} message={state.reason} />
      )}
      <FileGuide kind={kind} />
    </Page>
  );
}
