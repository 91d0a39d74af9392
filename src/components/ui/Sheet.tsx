import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, corner, palette, space } from '@/config/tokens';

import { ActionButton } from './ActionButton';
import { FeedbackLayer } from './FeedbackLayer';
import { FieldScroll } from './FieldScroll';
import { Typography } from './Typography';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** The main action, which stays in view. */
  footer?: ReactNode;
}

/** A short task over the current screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Typography role="heading" variant="heading" color="title" numberOfLines={2} style={styles.title}>
              {title}
            </Typography>
            <ActionButton label="Close" icon="close" iconOnly variant="plain" onPress={onClose} />
          </View>
          <FieldScroll contentContainerStyle={styles.body}>{children}</FieldScroll>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      <FeedbackLayer />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  outside: { flex: 1, minHeight: space.md },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    backgroundColor: palette.card,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.md, paddingBottom: 0 },
  title: { flex: 1 },
  body: { padding: space.md, paddingTop: space.xs, gap: space.gap },
  footer: { paddingHorizontal: space.md, paddingBottom: space.gap, gap: space.sm },
});
