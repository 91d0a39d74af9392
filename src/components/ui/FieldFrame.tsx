import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET, corner, palette, space } from '@/config/tokens';

import { useErrorInView } from './FieldScroll';
import { Typography } from './Typography';

export interface FieldChrome {
  label: string;
  error?: string;
  hint?: string | null;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

interface FieldFrameProps extends FieldChrome {
  children: ReactNode;
  readOnly?: boolean;
  focused?: boolean;
  submitCount?: number;
}

/** The label, box and message that every field has. */
export function FieldFrame(props: FieldFrameProps): ReactElement {
  const { label, error, hint, grow, readOnly, focused, submitCount, children } = props;
  const ring = error ? styles.focusedInvalid : styles.focused;
  const frame = useErrorInView(focused ? error : undefined, submitCount);
  return (
    <View ref={frame} collapsable={false} style={[styles.field, grow && styles.grow]}>
      <Typography variant="label">{label}</Typography>
      <View style={[styles.box, readOnly && styles.readOnly, focused && ring, !!error && styles.invalid]}>
        {children}
      </View>
      {error ? (
        <Typography role="alert" variant="caption" color="danger">
          {error}
        </Typography>
      ) : null}
      {hint && !error ? <Typography variant="caption">{hint}</Typography> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  grow: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET + 2,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    borderRadius: corner.control,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  readOnly: { backgroundColor: palette.page, borderColor: palette.border },
  focused: { borderColor: palette.action, boxShadow: `0 0 0 1px ${palette.action}` },
  focusedInvalid: { boxShadow: `0 0 0 1px ${palette.danger}` },
  invalid: { borderColor: palette.danger },
});
