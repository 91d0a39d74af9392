import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BrandMark from '@/../assets/mark.svg';
import { RAISED_SHADOW, corner, palette, space } from '@/config/tokens';

import { FieldScroll } from '../ui/FieldScroll';
import { Typography } from '../ui/Typography';

/** The deep-teal band with a form card over it, for the screens that come before the tabs. */
export function BrandPage({ tagline, children }: { tagline: string; children: ReactNode }): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar style="light" />
      <View style={[styles.behindStatusBar, { height: top }]} />
      <FieldScroll contentContainerStyle={{ paddingBottom: bottom + space.md }}>
        <View style={styles.band}>
          <View style={styles.glow} />
          <View style={styles.brand}>
            <BrandMark aria-hidden width={44} height={44} />
            <Typography role="heading" variant="display" color="onDark">
              Route Sales
            </Typography>
          </View>
          <Typography color="onDarkSoft" centered>
            {tagline}
          </Typography>
        </View>
        <View style={styles.card}>{children}</View>
      </FieldScroll>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  behindStatusBar: { backgroundColor: palette.title },
  band: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.xl,
    paddingBottom: space.xl + space.md,
    borderBottomLeftRadius: space.xl,
    borderBottomRightRadius: space.xl,
    backgroundColor: palette.title,
    overflow: 'hidden',
  },
  glow: {
    position: 'absolute',
    bottom: -90,
    left: -60,
    width: 220,
    height: 220,
    borderRadius: corner.pill,
    backgroundColor: palette.bandGlow,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  card: {
    marginTop: -space.lg,
    marginHorizontal: space.md,
    padding: space.md,
    gap: space.gap,
    borderRadius: corner.sheet,
    backgroundColor: palette.card,
    boxShadow: RAISED_SHADOW,
  },
});
