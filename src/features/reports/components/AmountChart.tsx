import { formatCents } from '@route-sales/core';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { palette, typeface } from '@/config/tokens';

const HEIGHT = 150;

const THEME = {
  background: palette.card,
  plotBackground: palette.card,
  grid: palette.border,
  axis: palette.border,
  text: palette.text,
  mutedText: palette.textSoft,
  series: [palette.accent],
  typography: { fontFamily: typeface.medium, axisLabelSize: 12 },
};

/** Draws nothing until there is an amount. The rows beside it hold the exact figures. */
export function AmountChart({ bars }: { bars: { label: string; cents: number }[] }): ReactElement | null {
  const [width, setWidth] = useState(0);
  if (bars.every((bar) => bar.cents === 0)) return null;
  return (
    <View
      aria-hidden
      testID="chart"
      style={styles.frame}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={bars}
          xKey="label"
          yKey="cents"
          width={width}
          height={HEIGHT}
          theme={THEME}
          barRadius={6}
          barWidthRatio={0.55}
          yTickCount={3}
          labelStrategy="show"
          formatYLabel={(cents) => formatCents(Math.round(cents)).replace(/\.00$/, '')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT, overflow: 'hidden' } });
