import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, Typography } from '@/components/ui';
import { palette, space } from '@/config/tokens';

interface HeaderProps {
  back?: unknown;
  route: { name: string };
  navigation: { goBack: () => void };
  options: { title?: string; headerTitle?: () => ReactNode; headerRight?: () => ReactNode };
}

/** React Navigation's browser header measures itself and is drawn three times, which every opening would wait for. */
export function ownHeader({ back, route, navigation, options }: HeaderProps): ReactElement {
  return (
    <View style={styles.bar}>
      {back ? (
        <ActionButton label="Go back" icon="arrow-back" iconOnly variant="plain" onPress={navigation.goBack} />
      ) : null}
      <View style={[styles.middle, !back && styles.indented]}>
        {options.headerTitle?.() ?? (
          <Typography role="heading" variant="heading" color="title" numberOfLines={1} style={styles.title}>
            {options.title ?? route.name}
          </Typography>
        )}
      </View>
      {options.headerRight?.()}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    // The height that the navigator assumes, so that it has nothing to correct.
    height: 64,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
    backgroundColor: palette.card,
  },
  middle: { flex: 1, marginLeft: space.xs },
  indented: { marginLeft: space.md },
  title: { fontSize: 18 },
});
