import { CREDIT_LIMIT_EXCEEDED, countOf, formatCents } from '@route-sales/core';
import { type ReactElement, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DoubleTapShield, Row } from '@/components/layout';
import { ActionButton, Typography } from '@/components/ui';
import { corner, palette, space } from '@/config/tokens';
import { useFeedback } from '@/store/feedback';

import type { Editor } from '../hooks/useEditor';

interface EditorFooterProps {
  editor: Editor;
  onFinalize: () => void;
  finalizing: boolean;
}

const Part = memo(function Part({ label, cents }: { label: string; cents: number }): ReactElement {
  return (
    <Typography variant="caption">
      {`${label} `}
      <Typography variant="label" color="text" amount testID={`figure-${label}`}>
        {formatCents(cents)}
      </Typography>
    </Typography>
  );
});

function warningOf({ problem, overLimitCents, preferences }: Editor): string | null {
  if (problem) return problem;
  if (overLimitCents === 0) return null;
  const toCollect = preferences.showPrices ? `Collect at least ${formatCents(overLimitCents)}.` : 'Collect payment.';
  return `${CREDIT_LIMIT_EXCEEDED} if charged. ${toCollect}`;
}

/** The totals share their rows with Finalize, which leaves a small screen room for its lines. */
export const EditorFooter = memo(function EditorFooter({
  editor,
  onFinalize,
  finalizing,
}: EditorFooterProps): ReactElement {
  const totals = editor.preferences.showPrices ? editor.priced : null;
  const warning = warningOf(editor);
  const lineCount = countOf(editor.draft.lines.length, 'line');
  // Finalize sits under each sheet's main button.
  const topLayer = useFeedback(({ layers }) => layers.at(-1));
  return (
    <DoubleTapShield after={topLayer}>
      {warning && (
        <Typography role="alert" variant="label" color="warning" style={styles.warning}>
          {warning}
        </Typography>
      )}
      {totals && (
        <Row spread wrap>
          <Part label="Subtotal" cents={totals.subtotalCents} />
          <Part label="Tax" cents={totals.taxCents} />
        </Row>
      )}
      <Row spread wrap>
        {totals ? (
          <View>
            <Typography variant="caption">{`${editor.draft.type === 'return' ? 'Credit' : 'Total'} · ${lineCount}`}</Typography>
            <Typography variant="title" testID="figure-Total">
              {formatCents(totals.totalCents)}
            </Typography>
          </View>
        ) : (
          <Typography variant="title">{lineCount}</Typography>
        )}
        <ActionButton label="Finalize" onPress={onFinalize} busy={finalizing} style={styles.finalize} />
      </Row>
    </DoubleTapShield>
  );
});

const styles = StyleSheet.create({
  warning: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.tag,
    backgroundColor: palette.warningTint,
  },
  finalize: { flexGrow: 1, minWidth: 128, maxWidth: 200, marginLeft: 'auto' },
});
