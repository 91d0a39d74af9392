import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement, memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import { palette } from '@/config/tokens';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: string;
}

/**
 * A decorative icon: the control around it carries the accessible name. It is plain text, since the font is loaded at
 * start and the library's own component would check that again for every icon.
 */
export const Glyph = memo(function Glyph({ name, size = 20, color = palette.accent }: GlyphProps): ReactElement {
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={[styles.glyph, { fontSize: size, color }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({ glyph: { fontFamily: Ionicons.getFontFamily() } });
