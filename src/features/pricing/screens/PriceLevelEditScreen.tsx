import type { ReactElement } from 'react';

import { Emblem, EntryRow, FormEntry, FormSwitch, Loaded, Panel } from '@/components/ui';
import { RecordGone, RecordPage } from '@/features/records/components/RecordPage';
import type { Stored } from '@/features/records/data/masterEdits';
import { useFieldLocks } from '@/features/records/hooks/useFieldLocks';
import { useRecord } from '@/features/records/hooks/useRecord';
import type { ScreenProps } from '@/navigation/types';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { usePriceLevelForm } from '../hooks/usePriceLevels';

function LevelFields({ level }: { level: Stored<'priceLevels'> | null }): ReactElement {
  const navigation = useRootNavigation();
  const form = usePriceLevelForm(level);
  const { control } = form;
  const { readOnly, hint: lock } = useFieldLocks('priceLevels', level)('percentAdjust');
  return (
    <RecordPage noun="price level" form={form} lock={lock} deletable={level !== null && !readOnly}>
      <Panel>
        <FormEntry control={control} name="name" label="Name" autoCapitalize="words" readOnly={readOnly} />
        <FormEntry
          control={control}
          name="percentAdjust"
          label="Adjustment (%)"
          keypad="signed"
          hint="10 adds 10% to every base price, and -5 takes 5% off."
          readOnly={readOnly}
        />
        {level && <FormSwitch control={control} name="active" label="Active" readOnly={readOnly} />}
      </Panel>
      {level && (
        <EntryRow
          leading={<Emblem icon="pricetag-outline" />}
          title="Item prices"
          subtitle="Fixed prices that replace the adjustment"
          onPress={() => navigation.navigate('LevelPrices', { priceLevelId: level.id })}
        />
      )}
    </RecordPage>
  );
}

export function PriceLevelEditScreen({ route: { params } }: ScreenProps<'PriceLevelEdit'>): ReactElement {
  return (
    <Loaded from={useRecord('priceLevels', params?.priceLevelId)}>
      {(level) => (params && !level ? <RecordGone noun="price level" /> : <LevelFields level={level} />)}
    </Loaded>
  );
}
