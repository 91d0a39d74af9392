import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, space } from '@/config/tokens';

import { FieldScroll } from '../ui/FieldScroll';
import { Layer } from './Layer';

interface PageProps {
  children: ReactNode;
  /** Stays above the content: a search field or filters. */
  toolbar?: ReactNode;
  /** Stays below the content: the main action. */
  footer?: ReactNode;
  /** Set when the content is a `CardList`, which scrolls and pads itself. */
  list?: boolean;
}

export function Page({ children, toolbar, footer, list }: PageProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const headerHeight = use(HeaderHeightContext);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.page}>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      {list ? (
        <View style={styles.page}>
          <Layer>{children}</Layer>
        </View>
      ) : (
        <FieldScroll tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </FieldScroll>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
      {!aboveTabs && <View style={[{ height: bottom }, !!footer && styles.underFooter]} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  toolbar: { paddingHorizontal: space.md, paddingTop: space.sm, gap: space.xs },
  content: { padding: space.md, gap: space.gap },
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: space.gap,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
  underFooter: { backgroundColor: palette.card },
});
