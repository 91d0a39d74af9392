import type { ReactElement } from 'react';

import { FormEntry, FormSwitch, Loaded, Panel } from '@/components/ui';
import { RecordGone, RecordPage } from '@/features/records/components/RecordPage';
import type { Stored } from '@/features/records/data/masterEdits';
import { useFieldLocks } from '@/features/records/hooks/useFieldLocks';
import { useRecord } from '@/features/records/hooks/useRecord';
import { CodeScanButton } from '@/features/scanning/components/CodeScanButton';
import { usePreferences } from '@/features/settings/hooks/usePreferences';
import type { ScreenProps } from '@/navigation/types';

import { CategoryField } from '../components/CategoryField';
import { useItemForm } from '../hooks/useItemForm';

function ItemFields({ item, barcode }: { item: Stored<'items'> | null; barcode?: string }): ReactElement {
  const form = useItemForm(item, barcode);
  const { control } = form;
  const lock = useFieldLocks('items', item);
  const showPrices = usePreferences().data?.showPrices;
  return (
    <RecordPage noun="item" form={form} deletable={item !== null && !lock('active').readOnly}>
      <Panel>
        <FormEntry control={control} name="name" label="Name" autoCapitalize="words" {...lock('name')} />
        <FormEntry
          control={control}
          name="code"
          label="Code"
          keypad="code"
          {...lock('code', 'Each item has its own.')}
        />
        {(showPrices || !lock('basePrice').readOnly) && (
          <FormEntry
            control={control}
            name="basePrice"
            label="Price"
            keypad="decimal"
            placeholder="0.00"
            {...lock('basePrice', 'Before price levels and customer prices.')}
          />
        )}
        <FormEntry
          control={control}
          name="barcode"
          label="Barcode"
          keypad="code"
          trailing={<CodeScanButton onCode={(code) => form.setValue('barcode', code, { shouldDirty: true })} />}
          {...lock('barcode')}
        />
        <CategoryField form={form} {...lock('category')} />
      </Panel>
      <Panel>
        <FormSwitch control={control} name="taxable" label="Taxable" {...lock('taxable')} />
        {item && (
          <FormSwitch
            control={control}
            name="active"
            label="Active"
            {...lock('active', 'Only active items are sold.')}
          />
        )}
      </Panel>
    </RecordPage>
  );
}

export function ItemEditScreen({ route: { params } }: ScreenProps<'ItemEdit'>): ReactElement {
  return (
    <Loaded from={useRecord('items', params?.itemId)}>
      {(item) =>
        params?.itemId && !item ? <RecordGone noun="item" /> : <ItemFields item={item} barcode={params?.barcode} />
      }
    </Loaded>
  );
}
