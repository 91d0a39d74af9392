import { type DraftLine, RETURN_REASON_LABELS, formatPrice, priceReason } from '@route-sales/core';
import type { ReactElement } from 'react';

import { DoubleTapShield, Row } from '@/components/layout';
import { ActionButton, FormEntry, FormFailure, Sheet } from '@/components/ui';
import { guardedClose } from '@/hooks/useLeaveGuard';

import { useLineForm } from '../hooks/useDraftForms';
import type { Editor } from '../hooks/useEditor';
import { ChipField } from './ChipField';

const { stale, damaged, resaleable } = RETURN_REASON_LABELS;

interface LineSheetProps {
  editor: Editor;
  line: DraftLine;
  focusQuantity: boolean;
  onRemove: () => void;
  /** Adds the same item on a line of its own. */
  onAddSeparate: () => void;
  onClose: () => void;
}

export function LineSheet({
  editor,
  line,
  focusQuantity,
  onRemove,
  onAddSeparate,
  onClose,
}: LineSheetProps): ReactElement {
  const { control, submit, submitting, formState } = useLineForm(editor.draft.id, line, onClose);
  const { showPrices, allowPriceOverride } = editor.preferences;
  const ownPrices = editor.returnable === null;
  // An override made before the preference went off can still be cleared.
  const offersPrice = allowPriceOverride ? showPrices : line.priceSource === 'override' && !line.agreed;
  const usualPrice = priceReason({ ...line, priceSource: line.listSource });
  const number = { control, keypad: 'decimal', onSubmitEditing: submit } as const;
  return (
    <Sheet
      title={line.itemName}
      onClose={guardedClose(formState.isDirty, onClose)}
      footer={
        <Row>
          <ActionButton label="Remove" accessibleName="Remove line" variant="danger" onPress={onRemove} />
          <ActionButton label="Save line" grow onPress={submit} busy={submitting} />
        </Row>
      }
    >
      <Row alignTop>
        <FormEntry {...number} name="qty" label="Quantity" autoFocus={focusQuantity} grow />
        {ownPrices && <FormEntry {...number} name="discountPct" label="Discount (%)" placeholder="0" grow />}
      </Row>
      {ownPrices && offersPrice && (
        <FormEntry
          {...number}
          name="overridePrice"
          label="Unit price"
          placeholder={showPrices ? formatPrice(line.listPrice) : undefined}
          hint={`Leave blank for: ${usualPrice}`}
        />
      )}
      {editor.draft.type === 'return' && (
        <ChipField control={control} name="returnReason" label="Reason" choices={{ stale, damaged, resaleable }} />
      )}
      <FormFailure control={control} />
      {ownPrices && (
        <DoubleTapShield>
          <ActionButton
            label="Add a second line of this item"
            variant="plain"
            size="compact"
            onPress={guardedClose(formState.isDirty, onAddSeparate)}
          />
        </DoubleTapShield>
      )}
    </Sheet>
  );
}
