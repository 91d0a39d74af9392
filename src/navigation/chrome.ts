import { DefaultTheme, type Theme } from '@react-navigation/native';

import { palette, typeface } from '@/config/tokens';

import { ownHeader } from './ownHeader';

export const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: {
    primary: palette.action,
    background: palette.page,
    card: palette.card,
    text: palette.title,
    border: palette.border,
    notification: palette.danger,
  },
  // Each weight is a font of its own, so none may be thickened again.
  fonts: {
    regular: { fontFamily: typeface.regular, fontWeight: 'normal' },
    medium: { fontFamily: typeface.semibold, fontWeight: 'normal' },
    bold: { fontFamily: typeface.bold, fontWeight: 'normal' },
    heavy: { fontFamily: typeface.heavy, fontWeight: 'normal' },
  },
};

export const HEADER_LOOK = {
  header: ownHeader,
  headerTintColor: palette.title,
  headerTitleStyle: { fontFamily: typeface.bold, fontSize: 18 },
} as const;
