import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement, memo } from 'react';

import { palette } from '@/config/tokens';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: string;
}

/** A decorative icon: the control around it carries the accessible name. */
export const Glyph = memo(function Glyph({ name, size = 20, color = palette.accent }: GlyphProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
});
