import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/config/tokens';

const DOUBLE_TAP_MS = 400;

interface DoubleTapShieldProps {
  children: ReactNode;
  /** The shield goes up again whenever this changes, such as when a sheet over the buttons closes. */
  after?: string;
}

/** Holds off taps for a moment, so that the second half of a double tap cannot press a button that has just appeared. */
export function DoubleTapShield({ children, after = '' }: DoubleTapShieldProps): ReactElement {
  const [settledFor, setSettledFor] = useState<string | null>(null);
  if (settledFor !== null && settledFor !== after) setSettledFor(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledFor(after), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [after]);
  return (
    <View style={styles.area}>
      {children}
      {settledFor === null && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />}
    </View>
  );
}

const styles = StyleSheet.create({ area: { gap: space.sm } });
