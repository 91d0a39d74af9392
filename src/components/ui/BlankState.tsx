import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, palette, space } from '@/config/tokens';

import { Glyph, type GlyphName } from './Glyph';
import { Panel } from './Panel';
import { Typography } from './Typography';

interface BlankStateProps {
  icon: GlyphName;
  title: string;
  /** What to do next. */
  message: string;
  /** The buttons that do it. */
  children?: ReactNode;
}

export function BlankState({ icon, title, message, children }: BlankStateProps): ReactElement {
  return (
    <Panel>
      <View style={styles.halo}>
        <Glyph name={icon} size={28} />
      </View>
      <View style={styles.text}>
        <Typography variant="heading" color="title" centered>
          {title}
        </Typography>
        <Typography variant="caption" centered>
          {message}
        </Typography>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', padding: 14, borderRadius: corner.pill, backgroundColor: palette.actionTint },
  text: { gap: space.xs },
});
