import { DOCUMENT_TYPE_LABELS, type Draft } from '@route-sales/core';
import type { ReactElement } from 'react';

import { Row } from '@/components/layout';
import { ActionButton, FormEntry, FormFailure, Sheet } from '@/components/ui';
import { guardedClose } from '@/hooks/useLeaveGuard';

import { useDetailsForm, useDiscardDraft } from '../hooks/useDraftForms';
import { ChipField } from './ChipField';

const { invoice, order } = DOCUMENT_TYPE_LABELS;

interface DetailsSheetProps {
  draft: Draft;
  onSign: () => void;
  onClose: () => void;
}

export function DetailsSheet({ draft, onSign, onClose }: DetailsSheetProps): ReactElement {
  const { control, submit, submitting, formState } = useDetailsForm(draft, onClose);
  const discard = useDiscardDraft(draft, onClose);
  return (
    <Sheet
      title={`${DOCUMENT_TYPE_LABELS[draft.type]} details`}
      onClose={guardedClose(formState.isDirty, onClose)}
      footer={
        <Row>
          <ActionButton label="Discard" accessibleName="Discard draft" variant="danger" onPress={discard.run} />
          <ActionButton label="Save details" grow onPress={submit} busy={submitting} />
        </Row>
      }
    >
      <FormEntry control={control} name="poNumber" label="PO number" keypad="code" onSubmitEditing={submit} />
      <FormEntry control={control} name="note" label="Note" multiline placeholder="Printed for the customer" />
      {draft.type !== 'return' && draft.sourceDocumentId === null && (
        <ChipField control={control} name="type" label="Type" choices={{ invoice, order }} />
      )}
      <FormFailure control={control} />
      {draft.lines.length > 0 && (
        <ActionButton
          label="Take a signature"
          icon="create-outline"
          variant="tinted"
          size="compact"
          onPress={guardedClose(formState.isDirty, onSign)}
        />
      )}
    </Sheet>
  );
}
