import type { Draft } from '@route-sales/core';
import type { ReactElement } from 'react';

import { Page } from '@/components/layout';
import { ActionButton, BlankState, Loaded } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

import { DraftEditor } from '../components/DraftEditor';
import { useDraft, useEditorSetting } from '../hooks/useEditor';

function OpenDraft({ draft }: { draft: Draft }): ReactElement {
  return <Loaded from={useEditorSetting(draft)}>{(setting) => <DraftEditor draft={draft} setting={setting} />}</Loaded>;
}

export function DocumentEditorScreen({ route, navigation }: ScreenProps<'DocumentEditor'>): ReactElement {
  return (
    <Loaded from={useDraft(route.params.draftId)}>
      {(draft) =>
        draft ? (
          <OpenDraft key={draft.id} draft={draft} />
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
