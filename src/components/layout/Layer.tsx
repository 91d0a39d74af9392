import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** Fills its parent. Hidden, it keeps its size, so that a list in it stays drawn and shows again at once. */
export function Layer({ hidden = false, children }: { hidden?: boolean; children: ReactNode }): ReactElement {
  return (
    <View aria-hidden={hidden} style={[styles.layer, hidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Containment spares a browser laying out the whole page for a change in here.
  layer: { ...StyleSheet.absoluteFill, ...Platform.select({ web: { contain: 'strict' } as ViewStyle }) },
  hidden: Platform.select<ViewStyle>({
    web: { contentVisibility: 'hidden', zIndex: -1 } as ViewStyle,
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
