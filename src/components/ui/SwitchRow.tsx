import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';

import { TOUCH_TARGET, palette, space } from '@/config/tokens';

import { Typography } from './Typography';

export interface SwitchRowProps {
  label: string;
  hint?: string | null;
  value: boolean;
  onChange: (value: boolean) => void;
  readOnly?: boolean;
}

// react-native-web colours the thumb of a switch that is on through a prop of its own.
const THUMB = Platform.select({ web: { activeThumbColor: palette.card } });

export function SwitchRow({ label, hint, value, onChange, readOnly }: SwitchRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Typography variant="strong" onPress={readOnly ? undefined : () => onChange(!value)}>
          {label}
        </Typography>
        {hint ? <Typography variant="caption">{hint}</Typography> : null}
      </View>
      <Switch
        {...THUMB}
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={readOnly}
        hitSlop={space.gap}
        thumbColor={palette.card}
        trackColor={{ true: palette.action, false: palette.fieldBorder }}
        style={Platform.OS === 'web' && styles.webSwitch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: TOUCH_TARGET },
  text: { flex: 1, gap: 2 },
  webSwitch: { height: 26 },
});
