import { foldText } from '@route-sales/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Row } from '@/components/layout';
import { ChoiceChip, type EntryFieldProps, FormEntry } from '@/components/ui';

import type { ItemForm } from '../hooks/useItemForm';
import { useCategories } from '../hooks/useItemList';

const SUGGESTIONS = 5;

/** Offers the categories in use, so that one is not spelt two ways. */
export function CategoryField({ form, ...lock }: { form: ItemForm } & Omit<EntryFieldProps, 'label'>): ReactElement {
  const typed = useWatch({ control: form.control, name: 'category' });
  const categories = useCategories();
  const wanted = foldText(typed.trim());
  const offered = lock.readOnly || categories.includes(typed) ? [] : categories;
  const suggestions = offered.filter((category) => foldText(category).includes(wanted)).slice(0, SUGGESTIONS);
  return (
    <>
      <FormEntry control={form.control} name="category" label="Category" {...lock} />
      {suggestions.length > 0 && (
        <Row wrap>
          {suggestions.map((category) => (
            <ChoiceChip
              key={category}
              label={category}
              selected={false}
              onPress={() => form.setValue('category', category, { shouldDirty: true })}
            />
          ))}
        </Row>
      )}
    </>
  );
}
