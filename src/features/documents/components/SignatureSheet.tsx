import { DOCUMENT_TYPE_LABELS, countOf, formatCents } from '@route-sales/core';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout';
import { ActionButton, Sheet, Typography } from '@/components/ui';
import { corner, palette } from '@/config/tokens';
import type { SignatureReader } from '@/services/signature/port';
import { SignaturePad } from '@/services/signature/SignaturePad';

import { useSigning } from '../hooks/useDraftForms';
import type { Editor } from '../hooks/useEditor';

interface SignatureSheetProps {
  editor: Editor;
  acceptLabel: string;
  onSigned: () => void;
  onClose: () => void;
}

export function SignatureSheet({ editor, acceptLabel, onSigned, onClose }: SignatureSheetProps): ReactElement {
  const { draft, priced, preferences } = editor;
  const pad = useRef<SignatureReader>(null);
  const [attempt, setAttempt] = useState(0);
  const sign = useSigning(draft.id, pad, onSigned);
  const total = preferences.showPrices && priced && formatCents(priced.totalCents);
  return (
    <Sheet
      title="Customer signature"
      onClose={onClose}
      footer={
        // The pad sits outside the part that scrolls, which would take its strokes for a drag.
        <>
          <View style={styles.pad}>
            <SignaturePad key={attempt} ref={pad} />
          </View>
          <Row>
            <ActionButton label="Clear" variant="tinted" onPress={() => setAttempt(attempt + 1)} />
            <ActionButton label={acceptLabel} grow onPress={sign.run} busy={sign.busy} />
          </Row>
        </>
      }
    >
      <Typography color="textSoft">
        {[DOCUMENT_TYPE_LABELS[draft.type], countOf(draft.lines.length, 'line'), total].filter(Boolean).join(' · ')}
      </Typography>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: 180,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: corner.control,
    borderColor: palette.fieldBorder,
  },
});
