import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RAISED_SHADOW, TOUCH_TARGET, corner, palette, space } from '@/config/tokens';
import { type Toast, dismissToast } from '@/store/feedback';

import { ActionButton } from './ActionButton';
import { Typography } from './Typography';

/** Sits over the header's title, clear of Back and of the main action in the footer. */
export function ToastBar({ toast }: { toast: Toast }): ReactElement {
  const { message, action } = toast;
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const timer = setTimeout(dismissToast, toast.action ? 6_000 : 3_000);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View style={[styles.lane, { top: top + space.xs }]}>
      <View role="status" aria-live="polite" style={[styles.toast, !action && styles.passive]}>
        <Typography variant="label" color="onDark" style={styles.message}>
          {message}
        </Typography>
        {action && (
          <ActionButton
            label={action.label}
            variant="tinted"
            size="compact"
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: TOUCH_TARGET, right: space.sm, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    minHeight: TOUCH_TARGET,
    padding: space.xs,
    borderRadius: corner.card,
    // Sets it off from the sign-in and set-up banner, which has the same colour.
    borderWidth: 1,
    borderColor: palette.onDark,
    backgroundColor: palette.title,
    boxShadow: RAISED_SHADOW,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: space.gap, paddingVertical: space.xs },
});
