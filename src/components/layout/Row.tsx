import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { space } from '@/config/tokens';

interface RowProps {
  children: ReactNode;
  wrap?: boolean;
  /** Pushes the first and last children to the edges. */
  spread?: boolean;
  /** For fields side by side, so that an error under one does not move the other. */
  alignTop?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Row({ children, wrap, spread, alignTop, style }: RowProps): ReactElement {
  return (
    <View style={[styles.row, wrap && styles.wrap, spread && styles.spread, alignTop && styles.top, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
