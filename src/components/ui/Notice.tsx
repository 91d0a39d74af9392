import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, corner, space, tones } from '@/config/tokens';

import { Glyph, type GlyphName } from './Glyph';
import { Typography } from './Typography';

const ICONS: Record<Tone, GlyphName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message?: string;
  /** Buttons that act on the message. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', title, message, children }: NoticeProps): ReactElement {
  const { ink, fill } = tones[tone];
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: fill }]}>
      <View style={styles.row}>
        <Glyph name={ICONS[tone]} color={ink} />
        <View style={styles.text}>
          {title ? (
            <Typography variant="strong" style={{ color: ink }}>
              {title}
            </Typography>
          ) : null}
          {message ? (
            <Typography variant="caption" style={{ color: ink }}>
              {message}
            </Typography>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.gap, gap: space.sm, borderRadius: corner.control },
  row: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1, gap: 2, justifyContent: 'center' },
});
