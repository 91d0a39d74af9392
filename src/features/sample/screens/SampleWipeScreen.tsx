import type { ReactElement } from 'react';

import { Page, Section } from '@/components/layout';
import { ActionButton, FigureRow, Loaded, Notice, Panel } from '@/components/ui';

import type { WipePreview } from '../data/findSample';
import { useWipeSample } from '../hooks/useWipeSample';

function Counts({ title, counts }: { title: string; counts: WipePreview['kept'] }): ReactElement | null {
  if (counts.length === 0) return null;
  return (
    <Section title={title}>
      <Panel testID={title}>
        {counts.map(([label, count]) => (
          <FigureRow key={label} label={label} value={count.toLocaleString('en-US')} />
        ))}
      </Panel>
    </Section>
  );
}

export function SampleWipeScreen(): ReactElement {
  const { preview, wipe } = useWipeSample();
  return (
    <Page
      footer={
        <ActionButton
          label="Wipe sample data"
          variant="danger"
          icon="trash-outline"
          busy={wipe.busy}
          disabled={!preview.data}
          onPress={wipe.run}
        />
      }
    >
      <Notice
        tone="warning"
        title="This cannot be undone"
        message="The sample company goes, with every sale to a sample customer or of a sample item. Your own records stay. You then choose Standalone or Synced."
      />
      <Loaded from={preview}>
        {({ removed, kept }) => (
          <>
            <Counts title="Will be removed" counts={removed} />
            <Counts title="Yours, and kept" counts={kept} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
