import { type ReactElement, memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type PaletteColor, palette, typeScale } from '@/config/tokens';

export interface TypographyProps extends TextProps {
  variant?: keyof typeof typeScale;
  color?: PaletteColor;
  /** Right-aligned, in tabular figures. */
  amount?: boolean;
  centered?: boolean;
}

const DEFAULT_COLORS: Partial<Record<keyof typeof typeScale, PaletteColor>> = {
  display: 'title',
  title: 'title',
  caption: 'textSoft',
  label: 'textSoft',
  overline: 'textSoft',
};

export const Typography = memo(function Typography({
  variant = 'body',
  color,
  amount,
  centered,
  style,
  ...text
}: TypographyProps): ReactElement {
  const ink = inks[color ?? DEFAULT_COLORS[variant] ?? 'text'];
  return <Text {...text} style={[styles[variant], ink, amount && styles.amount, centered && styles.centered, style]} />;
});

const inks = StyleSheet.create(Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])));

const styles = StyleSheet.create({
  ...typeScale,
  amount: { fontVariant: ['tabular-nums'], textAlign: 'right' },
  centered: { textAlign: 'center' },
});
