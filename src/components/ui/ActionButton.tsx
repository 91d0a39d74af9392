import { type ReactElement, memo } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { PRESS_AT_ONCE, type PaletteColor, TOUCH_TARGET, corner, palette, space } from '@/config/tokens';
import { useIsSlow } from '@/hooks/useIsSlow';
import { useSteady } from '@/hooks/useLatest';

import { Glyph, type GlyphName } from './Glyph';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { fill: 'action', edge: 'action', ink: 'onDark' },
  secondary: { fill: 'card', edge: 'action', ink: 'action' },
  tinted: { fill: 'actionTint', edge: 'actionTint', ink: 'action' },
  plain: { fill: 'clear', edge: 'clear', ink: 'action' },
  danger: { fill: 'dangerTint', edge: 'dangerTint', ink: 'danger' },
} as const satisfies Record<string, Record<string, PaletteColor>>;

export type ActionLook = keyof typeof VARIANTS;

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  onPressIn?: () => void;
  variant?: ActionLook;
  size?: 'regular' | 'compact';
  icon?: GlyphName;
  /** Shows only the icon; the label stays its accessible name. */
  iconOnly?: boolean;
  /** A fuller name for screen readers, where the label alone is ambiguous. */
  accessibleName?: string;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Face = memo(function Face(props: ActionButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', size = 'regular', icon, iconOnly, busy, disabled, grow, style } = props;
  const { ink } = VARIANTS[variant];
  return (
    <Pressable
      {...PRESS_AT_ONCE}
      role="button"
      aria-label={props.accessibleName ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      onPressIn={props.onPressIn}
      style={({ pressed }) => [
        styles.button,
        iconOnly ? styles.square : styles[size],
        colors[variant],
        grow && styles.grow,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[ink]} />}
      {!busy && icon && <Glyph name={icon} size={iconOnly ? 24 : 20} color={palette[ink]} />}
      {!iconOnly && (
        <Typography variant={size === 'compact' ? 'label' : 'heading'} color={ink} centered style={styles.label}>
          {label}
        </Typography>
      )}
    </Pressable>
  );
});

export function ActionButton({ busy = false, onPress, ...face }: ActionButtonProps): ReactElement {
  const press = useSteady(() => {
    if (!busy) onPress();
  });
  return <Face {...face} busy={useIsSlow(busy)} onPress={press} />;
}

const colors = StyleSheet.create(
  Object.fromEntries(
    Object.entries(VARIANTS).map(([variant, { fill, edge }]) => [
      variant,
      { backgroundColor: palette[fill], borderColor: palette[edge] },
    ]),
  ),
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    borderRadius: corner.control,
    borderWidth: 1.5,
  },
  regular: { minHeight: 52, paddingHorizontal: space.gap, paddingVertical: space.xs },
  compact: { paddingHorizontal: space.gap, paddingVertical: space.xs },
  square: { width: TOUCH_TARGET },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
