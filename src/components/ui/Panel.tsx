import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { PRESS_AT_ONCE, corner, palette, space } from '@/config/tokens';

interface PanelProps {
  children: ReactNode;
  /** `summary` is the emerald card at the top of a screen; `rows` holds `EntryRow`s edge to edge. */
  variant?: 'plain' | 'summary' | 'rows';
  onPress?: () => void;
  onPressIn?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Panel({ children, variant = 'plain', onPress, onPressIn, style, testID }: PanelProps): ReactElement {
  const look = [styles.plain, styles[variant], style];
  if (!onPress) {
    return (
      <View testID={testID} style={look}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      testID={testID}
      {...{ ...PRESS_AT_ONCE, onPress, onPressIn }}
      style={({ pressed }) => [look, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  plain: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: corner.card,
    padding: space.md,
    gap: space.gap,
  },
  summary: { backgroundColor: palette.action, borderColor: palette.action },
  rows: { padding: 0, gap: 0, overflow: 'hidden' },
  pressed: { opacity: 0.7 },
});
