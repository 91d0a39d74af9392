import { type ReactElement, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type PaletteColor, space } from '@/config/tokens';

import { Typography } from './Typography';

interface FigureRowProps {
  label: string;
  value: string;
  /** For the total that the other rows lead to. */
  emphasized?: boolean;
  color?: PaletteColor;
}

/** A label and its amount or fact. Tests find the value by the id `figure-<label>`. */
export const FigureRow = memo(function FigureRow({ label, value, emphasized, color }: FigureRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Typography
        variant={emphasized ? 'heading' : 'body'}
        color={emphasized ? 'title' : 'textSoft'}
        style={styles.label}
      >
        {label}
      </Typography>
      <Typography
        testID={`figure-${label}`}
        variant={emphasized ? 'title' : 'strong'}
        color={color}
        amount
        style={styles.value}
      >
        {value}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.gap },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
