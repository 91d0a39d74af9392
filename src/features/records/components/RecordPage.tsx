import type { ReactElement, ReactNode } from 'react';
import type { z } from 'zod';

import { Page } from '@/components/layout';
import { ActionButton, BlankState, FormFailure, Notice } from '@/components/ui';

import type { RecordForm } from '../hooks/useRecordForm';

interface RecordPageProps<Rules extends z.ZodObject> {
  /** Names the buttons: "Save customer". */
  noun: string;
  form: RecordForm<Rules>;
  deletable?: boolean;
  /** Why nothing here can be changed. It takes the place of Save. */
  lock?: string | null;
  children: ReactNode;
}

/** The frame of every form that adds or edits a record. */
export function RecordPage<Rules extends z.ZodObject>(props: RecordPageProps<Rules>): ReactElement {
  const { noun, form, deletable, lock, children } = props;
  const footer = lock ? (
    <Notice message={`${lock}.`} />
  ) : (
    <>
      <FormFailure control={form.control} />
      <ActionButton label={`Save ${noun}`} onPress={form.submit} busy={form.submitting} />
    </>
  );
  return (
    <Page footer={footer}>
      {children}
      {deletable && (
        <ActionButton label={`Delete ${noun}`} icon="trash-outline" variant="danger" onPress={form.removal.run} />
      )}
    </Page>
  );
}

export function RecordGone({ noun }: { noun: string }): ReactElement {
  return (
    <Page>
      <BlankState icon="trash-outline" title={`This ${noun} has been deleted`} message="Go back to choose another." />
    </Page>
  );
}
