export { palette, tones, type PaletteColor, type Tone } from '@/constants/palette';

export const space = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32 } as const;
export const corner = { tag: 8, control: 14, card: 16, sheet: 24, pill: 999 } as const;
export const TOUCH_TARGET = 48;
/** For a `Pressable`, which in a browser would otherwise wait 50 ms to show a press. */
export const PRESS_AT_ONCE = { delayPressIn: 0 };
/** On a desktop, the app is a centred column of this width. */
export const COLUMN_WIDTH = 640;
export const RAISED_SHADOW = '0 4px 16px rgba(15, 23, 42, 0.12)';

export const typeface = {
  regular: 'Montserrat_400Regular',
  medium: 'Montserrat_500Medium',
  semibold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
  heavy: 'Montserrat_800ExtraBold',
} as const;

export const typeScale = {
  display: { fontFamily: typeface.heavy, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: typeface.heavy, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: typeface.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: typeface.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: typeface.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: typeface.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: typeface.medium, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: typeface.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.5, textTransform: 'uppercase' },
  tag: { fontFamily: typeface.bold, fontSize: 12, lineHeight: 16 },
} as const;
