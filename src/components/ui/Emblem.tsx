import { type ReactElement, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '@/config/tokens';

import { Glyph, type GlyphName } from './Glyph';
import { Typography } from './Typography';

type EmblemProps = { tone?: Tone } & ({ icon: GlyphName } | { text: string });

/** The tinted square at the start of a row: an icon, or a stop's number. */
export const Emblem = memo(function Emblem(props: EmblemProps): ReactElement {
  const { ink, fill } = tones[props.tone ?? 'success'];
  return (
    <View style={[styles.emblem, { backgroundColor: fill }]}>
      {'icon' in props ? (
        <Glyph name={props.icon} color={ink} />
      ) : (
        <Typography variant="heading" style={{ color: ink }}>
          {props.text}
        </Typography>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  emblem: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: 2,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
