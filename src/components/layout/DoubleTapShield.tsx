import { type ReactElement, type ReactNode, type Ref, useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/config/tokens';

const DOUBLE_TAP_MS = 400;

export interface Shield {
  raise: () => void;
}

/** Lies over its parent, and is up for a moment after it is drawn and after each `raise`. */
export function TapCover({ ref }: { ref?: Ref<Shield> }): ReactElement | null {
  const [raisings, setRaisings] = useState(1);
  useImperativeHandle(ref, () => ({ raise: () => setRaisings((count) => count + 1) }), []);
  useEffect(() => {
    const timer = setTimeout(() => setRaisings(0), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [raisings]);
  return raisings > 0 ? <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} /> : null;
}

interface DoubleTapShieldProps {
  children: ReactNode;
  /** The shield goes up again whenever this changes, such as when a sheet over the buttons closes. */
  after?: string;
}

/** Holds off taps for a moment, so that the second half of a double tap cannot press a button that has just appeared. */
export function DoubleTapShield({ children, after }: DoubleTapShieldProps): ReactElement {
  return (
    <View style={styles.area}>
      {children}
      <TapCover key={after} />
    </View>
  );
}

const styles = StyleSheet.create({ area: { gap: space.sm } });
