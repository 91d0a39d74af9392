import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, palette } from '@/config/tokens';

interface ProgressTrackProps {
  label: string;
  done: number;
  total: number;
}

export function ProgressTrack({ label, done, total }: ProgressTrackProps): ReactElement {
  const percent = total > 0 ? Math.min(100, Math.round((done / total) * 100)) : 0;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: corner.pill, backgroundColor: palette.border, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: corner.pill, backgroundColor: palette.accent },
});
