import { type ReactElement, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, corner, space, tones } from '@/config/tokens';

import { Glyph, type GlyphName } from './Glyph';
import { Typography } from './Typography';

export interface StatusTagProps {
  label: string;
  tone?: Tone;
  icon?: GlyphName;
}

export const StatusTag = memo(function StatusTag({ label, tone = 'neutral', icon }: StatusTagProps): ReactElement {
  const { ink, fill } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: fill }]}>
      {icon && <Glyph name={icon} size={14} color={ink} />}
      <Typography variant="tag" style={{ color: ink }}>
        {label}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corner.tag,
  },
});
