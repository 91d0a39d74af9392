import type { Draft } from '@route-sales/core';
import { type ReactElement, memo } from 'react';

import { Page } from '@/components/layout';
import { ActionButton, BlankState, Loaded } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

import { DraftEditor } from '../components/DraftEditor';
import type { EditingContext } from '../data/drafts';
import { useDraft } from '../hooks/useDraft';
import { useEditorSetting } from '../hooks/useEditor';

const OpenDraft = memo(function OpenDraft(props: { draft: Draft; editing: EditingContext }): ReactElement {
  return (
    <Loaded from={useEditorSetting(props.draft)}>{(setting) => <DraftEditor {...props} setting={setting} />}</Loaded>
  );
});

export function DocumentEditorScreen({ route, navigation }: ScreenProps<'DocumentEditor'>): ReactElement {
  const opened = useDraft(route.params.draftId);
  return (
    <Loaded from={opened}>
      {(draft) =>
        draft ? (
          <OpenDraft key={draft.id} draft={draft} editing={opened.editing} />
        ) : (
          <Page>
            <BlankState
              icon="document-outline"
              title="This draft is gone"
              message="It has been finalized or discarded."
            >
              <ActionButton label="Go back" variant="tinted" onPress={navigation.goBack} />
            </BlankState>
          </Page>
        )
      }
    </Loaded>
  );
}
