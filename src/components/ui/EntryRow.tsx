import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { PRESS_AT_ONCE, TOUCH_TARGET, corner, palette, space } from '@/config/tokens';

import { Glyph } from './Glyph';
import { Typography } from './Typography';

interface EntryRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** An amount, shown on the right. */
  value?: string | null;
  /** Shown under the value: usually a `StatusTag`. */
  status?: ReactNode;
  /** Takes the place of the chevron. Put a button here only on a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  onPressIn?: () => void;
  /** `card` stands alone in a list; `grouped` goes inside `<Panel variant="rows">`. */
  variant?: 'card' | 'grouped';
}

export function EntryRow(props: EntryRowProps): ReactElement {
  const { title, subtitle, leading, value, status, trailing, onPress, onPressIn, variant = 'card' } = props;
  const hasEnd = Boolean(value || status);
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Typography variant="strong" numberOfLines={3}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" numberOfLines={3}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {hasEnd && (
        <View style={styles.end}>
          {value ? (
            <Typography variant="strong" amount>
              {value}
            </Typography>
          ) : null}
          {status}
        </View>
      )}
      {trailing ?? (onPress && !hasEnd && <Glyph name="chevron-forward" size={18} color={palette.placeholder} />)}
    </>
  );
  const look = [styles.row, styles[variant]];
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...{ ...PRESS_AT_ONCE, onPress, onPressIn }}
      style={({ pressed }) => [look, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: TOUCH_TARGET + space.sm,
    padding: space.gap,
    backgroundColor: palette.card,
    borderColor: palette.border,
  },
  card: { borderWidth: 1, borderRadius: corner.control },
  // The negative margin hides the first row's rule under the panel's own border.
  grouped: { borderTopWidth: 1, marginTop: -1 },
  text: { flex: 1, gap: 2 },
  end: { alignItems: 'flex-end', gap: space.xs },
  pressed: { backgroundColor: palette.actionTint },
});
